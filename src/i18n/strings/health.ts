import {defineStrings} from '../defineStrings';

export const health = defineStrings({
  en: {
    title: 'Marketplace status',
    onTime: 'on time',
    notYet: 'not yet',
    lastChecked: 'Last checked: {{when}}',
    promise:
      'Hayamimi keeps trying a delayed marketplace, and catches up when it’s back. The others aren’t affected.',
    reasons: {
      unreachable: 'It isn’t answering.',
      rate_limited: 'It has asked us to check less often.',
      blocked: 'It’s refusing our checks.',
      unreadable: 'Its pages have changed, and we can’t read them.',
      frozen: 'It has stopped showing new listings.',
      gap: 'So much was listed at once that some items may have been missed.',
      overloaded: 'Checks are taking longer than usual.',
      unwatched: 'Our checks of it aren’t running.',
    },
  },
  ja: {
    title: 'マーケットの状況',
    onTime: '正常',
    notYet: '未確認',
    lastChecked: '最終チェック：{{when}}',
    promise:
      '遅延中のマーケットも確認を続け、復旧したら遅れた分を取り戻します。ほかのマーケットには影響しません。',
    reasons: {
      unreachable: '応答がありません。',
      rate_limited: 'アクセス頻度を制限されています。',
      blocked: 'アクセスを拒否されています。',
      unreadable: 'ページの形式が変わり、読み取れません。',
      frozen: '新着の更新が止まっています。',
      gap: '出品が集中し、一部を確認できなかった可能性があります。',
      overloaded: 'チェックに通常より時間がかかっています。',
      unwatched: 'チェックが停止しています。',
    },
  },
});
