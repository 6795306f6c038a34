import { useScreenSize } from '../../tools/screenSize';
import Columns from './Columns';

/**
 * A large picture with up to two groups of content. On a portrait tablet `hero` spans two columns
 * of content; in landscape it is beside one.
 */
const HeroLayout = ({ hero, first, second }) => {
  const { isLandscape } = useScreenSize();
  return (
    <Columns
      isStacked={!isLandscape}
      first={hero}
      second={
        <Columns isStacked={isLandscape || !first || !second} first={first} second={second} />
      }
    />
  );
};

export default HeroLayout;
