import {defineStrings} from '../defineStrings';

export const alerts = defineStrings({
  en: {
    endsIn: 'Ends in {{minutes}} min',
    endingSoon: 'Ending soon',
    summary: '{{count}} new matches',
    testTitle: 'Test alert',
    testBody: 'Alerts reach this phone. A real one shows the price first.',
    lapseTitle: 'Your Pro plan has ended',
    lapseBody:
      'You’re on the free plan now, so new-listing alerts arrive about 60 minutes after listing.',
    lapsePaused_one:
      'Your 5 most recently updated conditions stay active. The other one is paused, not deleted.',
    lapsePaused_other:
      'Your 5 most recently updated conditions stay active. The other {{count}} are paused, not deleted.',
  },
  ja: {
    endsIn: 'あと{{minutes}}分で終了',
    endingSoon: 'まもなく終了',
    summary: '新着{{count}}件',
    testTitle: 'テスト通知',
    testBody: 'この端末に通知が届きます。実際の通知では価格が最初に表示されます。',
    lapseTitle: 'Proプランが終了しました',
    lapseBody: '無料プランになりました。新着通知は出品から約60分後に届きます。',
    lapsePaused_one: '最近更新した5件の条件は有効なままです。ほかの1件は削除せず停止しました。',
    lapsePaused_other:
      '最近更新した5件の条件は有効なままです。ほかの{{count}}件は削除せず停止しました。',
  },
});
