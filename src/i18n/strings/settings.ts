import {defineStrings} from '../defineStrings';

export const settings = defineStrings({
  en: {
    plan: {free: 'Free plan', pro: 'Hayamimi Pro'},
    speed: {free: 'Alerts about 60 min after listing', pro: 'Alerts about 20 sec after listing'},
    active: 'Active conditions',
    periodEnds: 'Current period ends',
    lapsed: 'Pro ended on {{date}}.',
    lapsedAndPaused_one: 'Pro ended on {{date}}, and 1 condition was paused.',
    lapsedAndPaused_other: 'Pro ended on {{date}}, and {{count}} conditions were paused.',
    upgrade: 'Upgrade to Pro',
    manage: 'Manage subscription',
    loadFailed: 'Your plan and settings couldn’t be loaded.',
    help: 'Help and legal',
    accountId: 'Account ID\n{{id}}',
  },
  ja: {
    plan: {free: '無料プラン', pro: 'Hayamimi Pro'},
    speed: {free: '出品から約60分後にお知らせ', pro: '出品から約20秒でお知らせ'},
    active: '有効な条件',
    periodEnds: '現在の期間の終了日',
    lapsed: 'Proは{{date}}に終了しました。',
    lapsedAndPaused_one: 'Proは{{date}}に終了し、1件の条件を停止しました。',
    lapsedAndPaused_other: 'Proは{{date}}に終了し、{{count}}件の条件を停止しました。',
    upgrade: 'Proにアップグレード',
    manage: 'サブスクリプションを管理',
    loadFailed: 'プランと設定を読み込めませんでした。',
    help: 'ヘルプと規約',
    accountId: 'アカウントID\n{{id}}',
  },
});
