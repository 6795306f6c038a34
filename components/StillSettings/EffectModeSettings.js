import EffectOptions from './EffectOptions';
import StrengthRow from './StrengthRow';

const renderGlamFields = () => (
  <StrengthRow name="glamStrength" title="Smoothing" subtitle="Eyes and hair stay sharp" />
);

export const GlamSettings = () => (
  <EffectOptions
    modeId="glam"
    title="Glam options"
    pluralNoun="looks"
    renderFields={renderGlamFields}
  />
);

export const FilterSettings = () => (
  <EffectOptions modeId="ar" title="Filter options" pluralNoun="filters" />
);

export const MaskSettings = () => (
  <EffectOptions modeId="mask" title="Mask options" pluralNoun="masks" />
);
