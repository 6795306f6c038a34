import { AccentControls, BackgroundControls } from './BackgroundControls';
import { ImageControls, LogoControls } from './ImageControls';
import { BorderControls, ShapeControls } from './PhotoControls';
import { LockedControls, PositionControls } from './PositionControls';
import { TextFormatControls, TextStyleControls } from './TextControls';

const POSITION_SECTION = { title: 'Adjust', Controls: PositionControls };
const LOCKED_SECTION = { title: 'Locked', Controls: LockedControls };

const SECTIONS_BY_LAYER_TYPE = {
  background: [
    { title: 'Background', Controls: BackgroundControls },
    { title: 'Booth colour', Controls: AccentControls },
  ],
  text: [
    { title: 'Style', Controls: TextStyleControls },
    { title: 'Format', Controls: TextFormatControls },
    POSITION_SECTION,
  ],
  photo: [
    { title: 'Shape', Controls: ShapeControls },
    { title: 'Border', Controls: BorderControls },
    POSITION_SECTION,
  ],
  image: [{ title: 'Image', Controls: ImageControls }, POSITION_SECTION],
  logo: [{ title: 'Logo', Controls: LogoControls }, POSITION_SECTION],
  artwork: [POSITION_SECTION],
};

export const listSections = (layer) =>
  layer.isLocked ? [LOCKED_SECTION] : SECTIONS_BY_LAYER_TYPE[layer.type];
