import {mdiClose} from '@mdi/js';
import {useId, useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './Button';
import styles from './Dialog.module.css';

interface Props {
  title: string;
  isWide?: boolean;
  actions?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A modal window. Focus starts on the element marked `data-autofocus`, and returns afterwards. */
export const Dialog = ({title, isWide, actions, children, onClose}: Props) => {
  const {t} = useTranslation();
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = ref.current!;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={ref}
      className={styles.dialog}
      data-wide={isWide}
      aria-labelledby={titleId}
      // A file picker inside the dialog has a cancel event too.
      onCancel={event => event.target === ref.current && onClose()}>
      <div className={styles.heading}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={mdiClose} label={t('close')} onClick={onClose} />
      </div>
      <div className={styles.body}>{children}</div>
      {actions && <div className={styles.actions}>{actions}</div>}
    </dialog>
  );
};
