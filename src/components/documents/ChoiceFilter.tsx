import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FilterSection } from './FilterSection';

interface ChoiceFilterProps<Value> {
  title: string;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  values: readonly Value[] | undefined;
  onChange: (values: Value[]) => void;
}

export function ChoiceFilter<Value extends string>(props: ChoiceFilterProps<Value>) {
  const { title, options, getLabel, values = [], onChange } = props;
  const toggleValue = (value: Value) =>
    onChange(options.filter((option) => values.includes(option) !== (option === value)));
  return (
    <FilterSection title={title}>
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={values.includes(option)}
            onPress={() => toggleValue(option)}
          />
        ))}
      </ChipRow>
    </FilterSection>
  );
}
