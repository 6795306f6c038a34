import { useState } from 'react';
import { buildBlankDesign } from '../../tools/designEditor/newLayers';
import { LAYOUTS } from '../../tools/designs/layouts';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import ChipGroup from '../Common/ChipGroup';
import Grid from '../Common/Grid';
import { SIZE_DESCRIPTIONS, SIZE_OPTIONS } from '../Designs/describeDesign';
import DesignTile from '../Designs/DesignTile';

const StartingLayouts = ({ onChoose }) => {
  const { isTablet, isWide } = useScreenSize();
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
            isLarge={isTablet}
            onSelect={() => onChoose(buildBlankDesign(id))}
          />
        ))}
      </Grid>
    </>
  );
};

export default StartingLayouts;
