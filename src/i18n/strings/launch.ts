import {defineStrings} from '../defineStrings';

export const launch = defineStrings({
  en: {
    headline: 'Hear about it first',
    watch: {
      title: 'Four marketplaces, one watch',
      hint: 'Say what you’re hunting for. We check around the clock.',
    },
    alert: {
      title: 'An alert when it’s listed',
      hint: 'Allow notifications, and each match comes to you, price first.',
    },
    auction: {
      title: 'A last call on auctions',
      hint: 'Know when one is about to end within your price.',
    },
    allow: 'Turn on alerts',
    signIn: 'Already use Hayamimi? Sign in',
    failed: 'Something went wrong',
    crash: 'Your conditions and favourites are safe.',
    storage: 'What’s saved on this phone couldn’t be read. Nothing has been changed.',
  },
  ja: {
    headline: '欲しい物を、誰より早く',
    watch: {
      title: '4つのマーケットを一括で',
      hint: '探している物を登録すると、24時間チェックします。',
    },
    alert: {
      title: '出品されたらお知らせ',
      hint: '通知を許可すると、一致した商品が価格つきで届きます。',
    },
    auction: {
      title: '終了間際も逃さない',
      hint: '予算内のオークションが終わる前にお知らせします。',
    },
    allow: '通知をオンにする',
    signIn: 'ご利用中の方はサインイン',
    failed: '問題が発生しました',
    crash: '条件とお気に入りは失われていません。',
    storage: 'この端末の保存データを読み込めませんでした。データは変更されていません。',
  },
});
