import {mdiCheck} from '@mdi/js';
import * as Dropdown from '@radix-ui/react-dropdown-menu';
import type {ReactElement, ReactNode} from 'react';
import {Icon} from './Icon';
import styles from './Menu.module.css';

interface Props extends Dropdown.DropdownMenuProps {
  trigger: ReactElement;
  align?: 'start' | 'end';
}

export const Menu = ({trigger, align = 'start', children, ...rest}: Props) => (
  <Dropdown.Root modal={false} {...rest}>
    <Dropdown.Trigger asChild>{trigger}</Dropdown.Trigger>
    <Dropdown.Portal>
      <Dropdown.Content
        className={styles.menu}
        align={align}
        sideOffset={4}
        collisionPadding={12}
        loop>
        {children}
      </Dropdown.Content>
    </Dropdown.Portal>
  </Dropdown.Root>
);

export const MenuNote = ({children}: {children: ReactNode}) => (
  <Dropdown.Label className={styles.note}>{children}</Dropdown.Label>
);

interface ActionProps extends Dropdown.DropdownMenuItemProps {
  icon: string;
  isDangerous?: boolean;
}

export const MenuAction = ({icon, isDangerous, children, ...rest}: ActionProps) => (
  <Dropdown.Item className={styles.item} data-dangerous={isDangerous} {...rest}>
    <Icon path={icon} />
    {children}
  </Dropdown.Item>
);

/** The menu stays open, so that several can be ticked. */
export const MenuCheckbox = ({children, ...rest}: Dropdown.DropdownMenuCheckboxItemProps) => (
  <Dropdown.CheckboxItem
    className={styles.item}
    onSelect={event => event.preventDefault()}
    {...rest}>
    <Icon path={mdiCheck} size={18} className={styles.box} />
    {children}
  </Dropdown.CheckboxItem>
);

interface ChoicesProps<Value> {
  options: {value: Value; label: ReactNode}[];
  value: Value;
  onChange(value: Value): void;
}

export const MenuChoices = <Value,>({options, value, onChange}: ChoicesProps<Value>) => (
  <Dropdown.RadioGroup value={String(value)} className={styles.choices}>
    {options.map(option => (
      <Dropdown.RadioItem
        key={String(option.value)}
        className={styles.item}
        value={String(option.value)}
        onSelect={() => onChange(option.value)}>
        <Icon path={mdiCheck} size={18} className={styles.tick} />
        {option.label}
      </Dropdown.RadioItem>
    ))}
  </Dropdown.RadioGroup>
);
