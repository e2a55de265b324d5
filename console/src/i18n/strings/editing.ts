import {defineStrings} from './define';

export const editing = defineStrings(
  {
    bulk: {
      selected: '{{total, number}} selected',
      clear: 'Clear selection',
      activate: 'Activate',
      pause: 'Pause',
      reprice: 'Reprice',
      duplicate: 'Duplicate',
      delete: 'Delete',
    },
    edits: {
      undo: 'Undo',
      activated_one: '1 condition activated',
      activated_other: '{{count, number}} conditions activated',
      paused_one: '1 condition paused',
      paused_other: '{{count, number}} conditions paused',
      repriced_one: '1 price changed',
      repriced_other: '{{count, number}} prices changed',
      pasted_one: '1 cell changed',
      pasted_other: '{{count, number}} cells changed',
      duplicated_one: '1 paused copy added at the end',
      duplicated_other: '{{count, number}} paused copies added at the end',
      deleted_one: '1 condition deleted',
      deleted_other: '{{count, number}} conditions deleted',
      undone_one: 'Change to 1 condition undone',
      undone_other: 'Change to {{count, number}} conditions undone',
      redone_one: 'Change to 1 condition redone',
      redone_other: 'Change to {{count, number}} conditions redone',
      notSaved: 'Your change was not saved. {{cause}}',
      changedElsewhere:
        '“{{keyword}}” was changed elsewhere, so your change was not saved. The table shows the latest.',
      deletedElsewhere: '“{{keyword}}” was deleted elsewhere, so your change was not saved.',
      manyChangedElsewhere:
        '{{total, number}} conditions were changed elsewhere, so your change to them was not saved.',
      reapply: 'Reapply my change',
    },
    limit: {
      reached_one: 'Your plan allows {{limit}} active conditions, so 1 stays paused. {{advice}}',
      reached_other:
        'Your plan allows {{limit}} active conditions, so {{count, number}} stay paused. {{advice}}',
      advice: {
        free: 'Pause another, or upgrade to Pro in the app for 300.',
        pro: 'Pause another to make room.',
      },
    },
    reprice: {
      title_one: 'Reprice 1 condition',
      title_other: 'Reprice {{count, number}} conditions',
      field: 'Price to change',
      method: 'Change',
      methods: {set: 'Set to', raise: 'Raise by', lower: 'Lower by', clear: 'Remove'},
      unit: 'Unit',
      amount: {yen: 'Amount in yen', percent: 'Percentage'},
      unreadable: {yen: 'Enter whole yen, such as 12800.', percent: 'Enter a number, such as 10.'},
      enterAmount: 'Enter an amount to see the new prices.',
      noChange: 'No price would change.',
      more: 'and {{total, number}} more',
      blank_one: '1 condition has no price here, and stays as it is.',
      blank_other: '{{count, number}} conditions have no price here, and stay as they are.',
      invalid_one:
        '1 condition stays as it is: its minimum would be above its maximum, or the price out of range.',
      invalid_other:
        '{{count, number}} conditions stay as they are: the minimum would be above the maximum, or the price out of range.',
      apply_zero: 'Change prices',
      apply_one: 'Change 1 price',
      apply_other: 'Change {{count, number}} prices',
    },
  },
  {
    bulk: {
      selected: '{{total, number}}件を選択中',
      clear: '選択を解除',
      activate: '有効にする',
      pause: '停止する',
      reprice: '価格を変更',
      duplicate: '複製',
      delete: '削除',
    },
    edits: {
      undo: '元に戻す',
      activated_other: '{{count, number}}件の条件を有効にしました',
      paused_other: '{{count, number}}件の条件を停止しました',
      repriced_other: '{{count, number}}件の価格を変更しました',
      pasted_other: '{{count, number}}件のセルを変更しました',
      duplicated_other: '{{count, number}}件の複製を停止中の状態で末尾に追加しました',
      deleted_other: '{{count, number}}件の条件を削除しました',
      undone_other: '{{count, number}}件の変更を元に戻しました',
      redone_other: '{{count, number}}件の変更をやり直しました',
      notSaved: '変更を保存できませんでした。{{cause}}',
      changedElsewhere:
        '「{{keyword}}」はほかの場所で変更されたため、保存しませんでした。表は最新の内容です。',
      deletedElsewhere: '「{{keyword}}」はほかの場所で削除されたため、保存しませんでした。',
      manyChangedElsewhere:
        '{{total, number}}件の条件はほかの場所で変更されたため、保存しませんでした。',
      reapply: '自分の編集を反映',
    },
    limit: {
      reached_other:
        '有効にできる条件は{{limit}}件までのため、{{count, number}}件は停止中のままです。{{advice}}',
      advice: {
        free: 'ほかの条件を停止するか、アプリでPro（300件まで）にアップグレードしてください。',
        pro: 'ほかの条件を停止してください。',
      },
    },
    reprice: {
      title_other: '{{count, number}}件の条件の価格を変更',
      field: '変更する価格',
      method: '変更方法',
      methods: {set: '指定する', raise: '上げる', lower: '下げる', clear: '空にする'},
      unit: '単位',
      amount: {yen: '金額（円）', percent: '割合（%）'},
      unreadable: {
        yen: '12800のように円単位の整数で入力してください。',
        percent: '10のように数値で入力してください。',
      },
      enterAmount: '入力すると変更後の価格が表示されます。',
      noChange: '変わる価格はありません。',
      more: 'ほか{{total, number}}件',
      blank_other: '{{count, number}}件はこの価格が未設定のため、変更しません。',
      invalid_other:
        '{{count, number}}件は下限が上限を超えるか価格が範囲外になるため、変更しません。',
      apply_zero: '価格を変更',
      apply_other: '{{count, number}}件の価格を変更',
    },
  },
);
