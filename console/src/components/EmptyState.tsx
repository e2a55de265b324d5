import type {ReactNode} from 'react';
import styles from './EmptyState.module.css';
import {Icon} from './Icon';

interface Props {
  icon: string;
  title: string;
  hint: string;
  /** The button that leads on. */
  children: ReactNode;
}

export const EmptyState = ({icon, title, hint, children}: Props) => (
  <div className={styles.empty}>
    <Icon path={icon} size={64} className={styles.icon} />
    <h2>{title}</h2>
    <p>{hint}</p>
    {children}
  </div>
);
