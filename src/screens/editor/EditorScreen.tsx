import type {ConditionDraft} from '@hayamimi/core';
import {useRef, useState} from 'react';
import {FormProvider, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard, type ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {
  useConditionForm,
  wordProblem,
  type FormValues,
} from '../../components/criteria/conditionForm';
import {ChoiceFields} from '../../components/criteria/ChoiceFields';
import {PriceRangeFields, TypedField} from '../../components/criteria/TypedFields';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useLeaveGuard} from '../../components/useLeaveGuard';
import {openWatch} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/routes';
import {findCondition, newConditionId} from '../../stores/conditions';
import {AlertFields} from './AlertFields';
import {DuplicateWarning} from './DuplicateWarning';
import {deleteAndTell, saveAndTell} from './outcomes';
import {Preview} from './Preview';

const TOP_FIELDS = ['keyword', 'excludeWords', 'priceMin', 'priceMax'] as const;

export const EditorScreen = ({route, navigation}: ScreenProps<'ConditionEditor'>) => {
  const {t} = useTranslation();
  const [id] = useState(() => route.params?.conditionId ?? newConditionId());
  const [opened] = useState(() => findCondition(id));
  const form = useConditionForm(opened ?? route.params?.prefill);
  const {finish, discardDialog} = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useRef<ScrollView>(null);

  const save = (draft: ConditionDraft) =>
    finish(() => {
      saveAndTell(id, draft, opened);
      return opened ? navigation.goBack() : openWatch('conditions');
    });

  // Focusing a field is not enough: on a phone it may have the focus already, and be off screen.
  const scrollToError = (errors: FieldErrors<FormValues>) => {
    if (TOP_FIELDS.some(name => errors[name])) {
      scrollRef.current?.scrollTo({y: 0});
    } else {
      scrollRef.current?.scrollToEnd();
    }
    const messages = Object.values(errors).map(error => wordProblem(error.message));
    AccessibilityInfo.announceForAccessibility(messages.join(' '));
  };

  const submitForm = () => {
    Keyboard.dismiss();
    return form.handleSubmit(save, scrollToError)();
  };

  const remove = () =>
    finish(() => {
      openWatch('conditions');
      deleteAndTell(id);
    });

  return (
    <FormProvider {...form}>
      <Screen
        scroll
        scrollRef={scrollRef}
        title={t(opened ? 'editor.editTitle' : 'editor.createTitle')}
        actions={
          opened && (
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('editor.delete')}
              onPress={remove}
            />
          )
        }
        footer={<Button label={t('common.save')} onPress={submitForm} />}>
        <Card>
          <TypedField
            name="keyword"
            label={t('editor.keyword')}
            hint={t('editor.keywordHint')}
            placeholder={t('editor.keywordExample')}
            autoFocus={!route.params}
          />
          <TypedField
            name="excludeWords"
            label={t('editor.excludeWords')}
            hint={t('editor.excludeHint')}
            placeholder={t('editor.excludeExample')}
          />
          <PriceRangeFields />
          <DuplicateWarning ownId={id} />
        </Card>
        <Preview />
        <Card>
          <ChoiceFields />
        </Card>
        <AlertFields />
      </Screen>
      {discardDialog}
    </FormProvider>
  );
};
