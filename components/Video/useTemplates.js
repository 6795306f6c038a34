import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { loadTemplate } from '../../tools/video/clipOptions';

/** Returns undefined while loading. */
export const useTemplate = (templateId) =>
  useLiveQuery(['videoTemplate'], templateId, (database) => loadTemplate(database, templateId))
    .data;

/** Returns a function that opens the VideoTemplates screen. Its choice goes to `onSelect`. */
export const useTemplatePicker = (onSelect) => {
  const navigation = useNavigation();
  const { name: returnScreen, params } = useRoute();
  const pickedTemplateId = params?.pickedTemplateId;
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    if (pickedTemplateId) {
      navigation.setParams({ pickedTemplateId: undefined });
      handleSelect(pickedTemplateId);
    }
  }, [navigation, pickedTemplateId]);

  return (pickerParams) => navigation.navigate('VideoTemplates', { ...pickerParams, returnScreen });
};
