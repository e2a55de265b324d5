import type {PropsWithChildren, ReactNode} from 'react';
import {Icon} from '../Icon';

interface SectionProps extends PropsWithChildren {
  icon: string;
  title: string;
  error?: Error | null;
}

export const Section = ({icon, title, error, children}: SectionProps) => (
  <section className="card" aria-label={title}>
    <h2>
      <Icon path={icon} />
      {title}
    </h2>
    {children}
    {error && <p role="alert">{error.message}</p>}
  </section>
);

export const Line = ({label, children}: PropsWithChildren<{label: ReactNode}>) => (
  <div className="line">
    <span>{label}</span>
    {children}
  </div>
);

interface ChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A labelled row of segments. It waits, disabled, until its value is known. */
export const Choice = <Value extends string>(props: ChoiceProps<Value>) => (
  <Line label={props.label}>
    <div className="segments" role="group" aria-label={props.label}>
      {(Object.keys(props.options) as Value[]).map(option => (
        <button
          key={option}
          type="button"
          disabled={props.value === undefined}
          aria-pressed={option === props.value}
          onClick={() => props.onChange(option)}>
          {props.options[option]}
        </button>
      ))}
    </div>
  </Line>
);
