import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import styles from './Segments.module.css';

interface Props<Value extends string> {
  label: string;
  options: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export const Segments = <Value extends string>({label, options, value, onChange}: Props<Value>) => {
  const {language} = useTranslation().i18n;
  const name = useId();
  return (
    <div className={styles.segments} role="radiogroup" aria-label={label}>
      {options.map(option => (
        <label key={option.value}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
          {option.count !== undefined && <small> {option.count.toLocaleString(language)}</small>}
        </label>
      ))}
    </div>
  );
};
