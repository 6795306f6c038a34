import { useState } from 'react';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { buildBlankDesign } from '../../tools/designEditor/newLayers';
import { LAYOUTS } from '../../tools/designs/layouts';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import ChipGroup from '../Common/ChipGroup';
import Grid from '../Common/Grid';
import DesignTile from '../Designs/DesignTile';

const SIZE_OPTIONS = Object.entries(DESIGN_SIZES).map(([value, { label }]) => ({ value, label }));

const SIZE_DESCRIPTIONS = {
  '2x6': 'The classic strip. Two print on each sheet of 4×6 paper.',
  '4x6': 'A postcard print, upright or sideways.',
  square: 'A frame for GIFs, videos and social posts.',
  story: 'A full-screen frame for videos and stories.',
};

const StartingLayouts = ({ onChoose }) => {
  const { isWide } = useScreenSize();
  const [size, setSize] = useState('4x6');

  return (
    <>
      <ChipGroup options={SIZE_OPTIONS} value={size} onChange={setSize} />
      <AppText tone="textMuted">{SIZE_DESCRIPTIONS[size]}</AppText>
      <Grid columnCount={isWide ? 3 : 2}>
        {LAYOUTS.filter((layout) => layout.size === size).map(({ id, name }) => (
          <DesignTile
            key={id}
            entry={{ ...buildBlankDesign(id), name }}
            onSelect={() => onChoose(buildBlankDesign(id))}
          />
        ))}
      </Grid>
    </>
  );
};

export default StartingLayouts;
