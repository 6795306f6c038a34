import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { PORTFOLIO_LIMITS } from '../../constants/portfolio';
import { limitLength, requireText } from '../../tools/formRules';
import { joinService, splitService } from '../../tools/portfolio/portfolioRules';
import AddButton from '../Common/AddButton';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import Sheet from '../Common/Sheet';
import { useFormValue } from '../Common/useFormValue';

const ServiceSheet = ({ service = '', onSave, onRemove, onClose }) => {
  const form = useForm({ defaultValues: splitService(service) });
  return (
    <Sheet title={service ? 'Edit service' : 'New service'} onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField name="title" label="Name" rules={requireText('Give the service a name.')} />
        <FormTextField
          multiline
          name="description"
          label="Description"
          placeholder="Optional. Add a starting price if you like."
          rules={limitLength(PORTFOLIO_LIMITS.serviceDescriptionLength)}
        />
      </FormProvider>
      <Button
        title="Save service"
        onPress={form.handleSubmit((values) => onSave(joinService(values)))}
      />
      {service !== '' && <Button variant="danger" title="Remove service" onPress={onRemove} />}
    </Sheet>
  );
};

const ServicesField = () => {
  const [services, setServices] = useFormValue('services');
  // A new service's index is `services.length`.
  const [editedIndex, setEditedIndex] = useState(null);

  const finishEditing = (replacements) => {
    setServices(services.toSpliced(editedIndex, 1, ...replacements));
    setEditedIndex(null);
  };

  return (
    <Section overline="Services">
      <ListCard>
        {services.map(splitService).map(({ title, description }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={description}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {services.length < PORTFOLIO_LIMITS.serviceCount && (
          <AddButton title="Add service" onPress={() => setEditedIndex(services.length)} />
        )}
      </ListCard>
      {editedIndex !== null && (
        <ServiceSheet
          service={services[editedIndex]}
          onSave={(service) => finishEditing([service])}
          onRemove={() => finishEditing([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
};

export default ServicesField;
