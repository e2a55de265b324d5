import {WORDING} from '@hayamimi/core';
import {defineStrings} from '../defineStrings';

const section = (heading: string, text: string) => ({heading, text});

export const legal = defineStrings({
  en: {
    terms: {
      title: 'Terms of use',
      sections: [
        section(
          'What Hayamimi does',
          'It watches public listings and tells you about those that match your conditions. It sells no goods. A purchase is between you, the seller and the marketplace, under that marketplace’s terms.',
        ),
        section('Independence', WORDING.en.independenceNotice),
        section(
          'Alerts and prices',
          'Alert times are aims, not guarantees: a marketplace, the network or your phone can delay an alert. Price analysis describes past sales and is not a valuation. Check the item’s own page before you buy.',
        ),
        section(
          'Paying for Pro',
          'Your app store bills Pro and handles refunds. Monthly and yearly plans renew until you cancel in the store, at least 24 hours before the trial or the period ends. Lifetime is one payment. One purchase serves one account.',
        ),
        section(
          'When Pro ends',
          'Your 5 most recently updated active conditions stay active. The rest are paused, and none is deleted.',
        ),
        section(
          'Fair use',
          'Don’t use Hayamimi to break the law or to overload it or a marketplace. You can stop at any time by deleting your account in Settings.',
        ),
      ],
    },
    privacy: {
      title: 'Privacy policy',
      sections: [
        section(
          'What we keep',
          'Your account is a random ID with no name. With it we keep your conditions and their matches, your plan and store receipts, your notification settings and time zone, and a push token for each phone.',
        ),
        section(
          'Apple and Google',
          'If you link one, we keep only the identifier that it gives us, not your name or email address.',
        ),
        section(
          'What stays on your phone',
          'Your lists of favourites and recent searches. Keywords and item IDs pass through our server to the marketplaces, with nothing that says who asked.',
        ),
        section(
          'When you write to us',
          'We keep your message and your reply address. An address or number that you send a console code to is used only to send it and to limit abuse, as is your network address.',
        ),
        section(
          'Crash reports',
          'When the app fails, the error, the phone’s model and system version, and your account ID go to Firebase Crashlytics, a Google service.',
        ),
        section(
          'No tracking',
          'There are no adverts. We don’t sell your data or follow you across other apps.',
        ),
        section(
          'Deleting your data',
          'Delete your account in Settings or in the web console, and what it holds is erased from our server.',
        ),
      ],
    },
  },
  ja: {
    terms: {
      title: '利用規約',
      sections: [
        section(
          'サービスの内容',
          'Hayamimiは公開されている出品を確認し、条件に合う商品をお知らせします。商品の販売は行いません。売買は各マーケットの規約に基づき、お客様と出品者、マーケットの間で行われます。',
        ),
        section('独立性について', WORDING.ja.independenceNotice),
        section(
          '通知と価格',
          '通知までの時間は目安であり、保証ではありません。マーケット、通信、端末の状況により遅れることがあります。価格分析は過去の取引の集計で、査定ではありません。購入前に商品ページをご確認ください。',
        ),
        section(
          'Proのお支払い',
          '請求と返金はアプリストアが行います。月額と年額のプランは、無料期間または契約期間が終わる24時間前までにストアで解約しない限り更新されます。買い切りは1回払いです。1件の購入は1つのアカウントで利用できます。',
        ),
        section(
          'Proが終了したとき',
          '最近更新した5件の有効な条件はそのまま残り、ほかの条件は停止します。削除はされません。',
        ),
        section(
          '適正な利用',
          '法令に反する利用や、本サービスやマーケットに過度な負荷をかける利用はおやめください。設定からアカウントを削除すれば、いつでも利用を終了できます。',
        ),
      ],
    },
    privacy: {
      title: 'プライバシーポリシー',
      sections: [
        section(
          '保存する情報',
          'アカウントは氏名を持たないランダムなIDです。条件と見つけた商品、プランとストアのレシート、通知設定とタイムゾーン、端末ごとのプッシュトークンを保存します。',
        ),
        section(
          'AppleとGoogle',
          '連携した場合に保存するのは提供される識別子だけで、氏名やメールアドレスは保存しません。',
        ),
        section(
          '端末にだけ残る情報',
          'お気に入りと検索履歴の一覧です。キーワードと商品IDはサーバーを経由してマーケットに送られますが、お客様を特定する情報は含みません。',
        ),
        section(
          'お問い合わせ',
          '内容と返信先を保存します。コンソールのコードの送信先とIPアドレスは、送信と不正利用の防止にのみ使用します。',
        ),
        section(
          'クラッシュレポート',
          'アプリに問題が起きると、エラーの内容、端末の機種とOSのバージョン、アカウントIDがGoogleのFirebase Crashlyticsに送られます。',
        ),
        section(
          'トラッキングは行いません',
          '広告はありません。データの販売や、ほかのアプリをまたぐ追跡は行いません。',
        ),
        section(
          'データの削除',
          '設定またはWebコンソールからアカウントを削除すると、そのデータはサーバーから消去されます。',
        ),
      ],
    },
  },
});
