import {useTranslation} from 'react-i18next';
import {Dialog} from '../components/Dialog';
import styles from './Workspace.module.css';

const MOD = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

const SHORTCUTS = [
  ['move', ['↑ ↓ ← →', 'Tab']],
  ['jump', [`${MOD} + ↑ ↓`]],
  ['edit', ['Enter', 'F2']],
  ['save', ['Enter', 'Tab']],
  ['cancel', ['Esc']],
  ['clear', ['Delete']],
  ['select', ['Shift + Space', 'Shift + ↑ ↓', `${MOD} + A`]],
  ['duplicate', [`${MOD} + D`]],
  ['delete', [`${MOD} + Backspace`]],
  ['paste', [`${MOD} + V`]],
  ['undo', [`${MOD} + Z`, `${MOD} + Shift + Z`]],
] as const;

export const ShortcutsDialog = ({onClose}: {onClose(): void}) => {
  const {t} = useTranslation();
  return (
    <Dialog title={t('shortcuts.title')} onClose={onClose}>
      <dl className={styles.shortcuts}>
        {SHORTCUTS.map(([name, chords]) => (
          <div key={name}>
            <dt>{t(`shortcuts.${name}`)}</dt>
            {chords.map(chord => (
              <dd key={chord}>
                <kbd>{chord}</kbd>
              </dd>
            ))}
          </div>
        ))}
      </dl>
    </Dialog>
  );
};
