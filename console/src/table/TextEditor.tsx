import {describeProblem} from '@hayamimi/core';
import {useId, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Row} from '../conditions/changes';
import {currentLanguage} from '../i18n';
import styles from './Cell.module.css';
import {isPrice, toTyped, type TypedField} from './columns';
import {finishEditing, setTypedText, startEditing, useCursor} from './cursor';

interface Props {
  row: Row;
  field: TypedField;
  label: string;
}

const reveal = (element: HTMLElement | null) => {
  element?.scrollIntoView({block: 'nearest'});
};

/**
 * The input has the focus before editing begins, unseen and with its text selected. Typing then
 * replaces the value, and a Japanese input method composes from the very first key.
 */
export const TextEditor = ({row, field, label}: Props) => {
  const {t} = useTranslation();
  const editing = useCursor(state => state.editing);
  const input = useRef<HTMLInputElement>(null);
  const problemId = useId();
  const stored = toTyped(row, field);
  const isEditing = editing !== null;

  useLayoutEffect(() => {
    const element = input.current!;
    if (element !== document.activeElement) {
      return;
    }
    if (!isEditing) {
      element.select();
    } else if (element.value === stored) {
      element.setSelectionRange(element.value.length, element.value.length);
    }
  }, [isEditing, stored]);

  return (
    <>
      <input
        ref={input}
        className={styles.input}
        value={editing?.text ?? stored}
        placeholder={t(`table.placeholders.${isPrice(field) ? 'price' : field}`)}
        inputMode={isPrice(field) ? 'numeric' : undefined}
        autoComplete="off"
        spellCheck={false}
        data-resting={!isEditing || undefined}
        aria-label={label}
        aria-invalid={Boolean(editing?.problem)}
        aria-describedby={editing?.problem && problemId}
        onFocus={({target}) => !useCursor.getState().editing && target.select()}
        onChange={({target}) =>
          isEditing ? setTypedText(target.value) : startEditing(row, field, target.value)
        }
        // Switching to another window, to copy something, leaves the cell open.
        onBlur={() => isEditing && document.hasFocus() && finishEditing()}
      />
      {editing?.problem && (
        <p ref={reveal} id={problemId} className={styles.problem} role="alert">
          {describeProblem(editing.problem, currentLanguage())}
          <small>{t('table.escapeToCancel')}</small>
        </p>
      )}
    </>
  );
};
