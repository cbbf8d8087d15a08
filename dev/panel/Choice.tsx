import {
  previewSettings,
  updateSettings,
  type PreviewSettings,
} from '../settings';
import {useStoredValue} from '../storedValue';

interface ChoiceProps<Name extends keyof PreviewSettings> {
  name: Name;
  label: string;
  options: [value: PreviewSettings[Name], label: string][];
  isDisabled?: boolean;
}

/** A segmented control for one setting. */
export function Choice<Name extends keyof PreviewSettings>({
  name,
  label,
  options,
  isDisabled,
}: ChoiceProps<Name>) {
  const selectedValue = useStoredValue(previewSettings)[name];
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([value, optionLabel]) => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === selectedValue}
              disabled={isDisabled}
              onChange={() => updateSettings({[name]: value})}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
