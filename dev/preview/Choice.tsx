interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        defaultValue={String(value)}
        onChange={(event) => onChange(options[event.target.selectedIndex] as Value)}
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, value, onChange }: Omit<ChoiceProps<boolean>, 'options'>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
