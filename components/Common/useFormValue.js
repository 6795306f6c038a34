import { useFormContext, useWatch } from 'react-hook-form';

/** Like useState, for the field `name` of the enclosing FormProvider. */
export const useFormValue = (name) => {
  const { setValue } = useFormContext();
  return [useWatch({ name }), (value) => setValue(name, value, { shouldDirty: true })];
};
