import type {ConditionDraft} from '@hayamimi/core';
import {showNotice} from '../../components/notices';
import {i18n} from '../../i18n';
import {navigationRef} from '../../navigation/navigationRef';
import {
  deleteCondition,
  findCondition,
  saveCondition,
  type ConditionView,
} from '../../stores/conditions';
import {isOffline} from '../../stores/connection';

export function saveAndTell(
  conditionId: string,
  draft: ConditionDraft,
  opened?: ConditionView,
): void {
  // At the active limit, its prompt does the telling.
  if (!saveCondition(conditionId, draft, opened)) {
    return;
  }
  if (isOffline()) {
    showNotice(i18n.t('editor.savedOffline'), {tone: 'info'});
  } else if (!opened) {
    showNotice(i18n.t('editor.created'), {
      action: {
        label: i18n.t('conditions.browse'),
        onPress: () => navigationRef.navigate('ConditionItems', {conditionId, section: 'onSale'}),
      },
    });
  }
}

export function deleteAndTell(id: string): void {
  const deleted = findCondition(id);
  if (deleted) {
    deleteCondition(id);
    showNotice(i18n.t('editor.deleted', {keyword: deleted.keyword}), {
      action: {label: i18n.t('common.undo'), onPress: () => saveCondition(id, deleted)},
    });
  }
}
