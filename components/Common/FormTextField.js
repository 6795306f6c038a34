import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the field `name` of the enclosing FormProvider. */
const FormTextField = ({ name, rules, ...props }) => {
  const { field, fieldState } = useController({ name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormTextField;
