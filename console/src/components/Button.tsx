import {mdiLoading} from '@mdi/js';
import type {ComponentProps} from 'react';
import styles from './Button.module.css';
import {Icon} from './Icon';

interface Props extends ComponentProps<'button'> {
  look?: 'primary' | 'outlined' | 'plain' | 'danger' | 'plainDanger';
  icon?: string;
  isBusy?: boolean;
}

export const Button = ({look = 'outlined', icon, isBusy, disabled, children, ...rest}: Props) => (
  <button
    type="button"
    className={styles.button}
    data-look={look}
    disabled={disabled || isBusy}
    {...rest}>
    {isBusy ? <Icon path={mdiLoading} className={styles.spinner} /> : icon && <Icon path={icon} />}
    {children && <span>{children}</span>}
  </button>
);

export const IconButton = ({label, ...rest}: Props & {icon: string; label: string}) => (
  <Button look="plain" aria-label={label} title={label} {...rest} />
);
