import { bunny, kitten, puppy, unicorn } from './artwork/animals';
import { aviators, heartGlasses, masquerade, starGlasses } from './artwork/eyewear';
import { cowboyHat, crown, flowerCrown, partyHat, pirate, topHat } from './artwork/hats';

/*
 * A mask's `parts` map a face anchor to artwork whose origin is that anchor. The eyes are at
 * (±50, 0) from `eyes` and `head`, the hairline is near y = -115 and the chin near y = 185.
 */
export const MASKS = Object.entries({
  heartGlasses,
  crown,
  masquerade,
  kitten,
  aviators,
  flowerCrown,
  topHat,
  puppy,
  starGlasses,
  partyHat,
  bunny,
  cowboyHat,
  unicorn,
  pirate,
}).map(([id, parts]) => ({ id, parts }));
