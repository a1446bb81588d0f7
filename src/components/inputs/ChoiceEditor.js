import { Chips, useWording } from '../ui/index.js';

export function ChoiceEditor({ field, label, value, options, onChange }) {
  const { t } = useWording();
  const chips = options.map((option) => ({ value: option.value, label: t(option.labelKey) }));
  return <Chips testID={`field-${field.name}`} label={label} options={chips} value={value} onChange={onChange} />;
}
