import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { getBuiltInDesign } from '../../tools/designs/builtInDesigns';
import { listFamilyEntries } from '../../tools/designs/designCatalog';
import { useScreenSize } from '../../tools/screenSize';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import Touchable from '../Common/Touchable';
import { describeDesign } from './describeDesign';
import DesignSample from './DesignSample';

/** The layouts of a built-in `design`'s family that have `requiredFields`. */
const LayoutChooser = ({ design, requiredFields, onSelect }) => {
  const { isTablet } = useScreenSize();
  const designs = listFamilyEntries(design, requiredFields).map(({ id }) => getBuiltInDesign(id));

  return (
    <Section overline="Layout">
      <View role="radiogroup">
        <Grid columnCount={designs.length > 6 ? 5 : 3} gap={spacing.sm}>
          {designs.map((option) => (
            <Touchable
              key={option.id}
              role="radio"
              label={`${option.layoutName}, ${describeDesign(option)}`}
              aria-checked={option.id === design.id}
              onPress={() => onSelect(option)}
            >
              <DesignSample
                design={option}
                padding={6}
                isSelected={option.id === design.id}
                style={[styles.sample, isTablet && styles.largeSample]}
              />
            </Touchable>
          ))}
        </Grid>
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  sample: { height: 84, borderRadius: radii.control },
  largeSample: { height: 144 },
});

export default LayoutChooser;
