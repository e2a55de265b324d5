import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type {ReactNode} from 'react';
import {Icon} from './Icon';
import styles from './Tone.module.css';

const ICONS = {
  neutral: mdiInformationOutline,
  accent: mdiInformationOutline,
  good: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};
export type Tone = keyof typeof ICONS;

interface Props {
  tone: Tone;
  children: ReactNode;
}

export const ToneIcon = ({tone}: {tone: Tone}) => (
  <span className={styles.disc} data-tone={tone}>
    <Icon path={ICONS[tone]} />
  </span>
);

export const Badge = ({tone, children}: Props) => (
  <span className={styles.badge} data-tone={tone}>
    {children}
  </span>
);

export const Banner = ({tone, icon = ICONS[tone], children}: Props & {icon?: string}) => (
  <div className={styles.banner} data-tone={tone} role={tone === 'error' ? 'alert' : 'status'}>
    <Icon path={icon} />
    <div>{children}</div>
  </div>
);
