import {defineStrings} from '../defineStrings';

export const account = defineStrings({
  en: {
    title: 'Account',
    unlinkedWarning:
      'This account isn’t linked. If you delete the app, you lose it and its conditions.',
    link: 'Link with {{provider}}',
    linked: 'Linked',
    nowLinked: 'Linked. Sign in with {{provider}} on any phone to get your conditions.',
    haveAccount: 'I already have an account',
    signIn: {
      title: 'Sign in',
      headline: 'Bring your conditions to this phone',
      hint: 'Sign in the way you linked your old phone. Your conditions, matches and plan come with you.',
      with: 'Sign in with {{provider}}',
      restored: 'Welcome back. Your conditions are here.',
      linked: 'No earlier account has that {{provider}} sign-in, so it’s now linked to this one.',
      unavailable: 'Signing in isn’t set up for this version of the app.',
    },
    keep: {
      title: 'Choose the account to keep',
      why: 'That {{provider}} sign-in already belongs to another account.',
      current: 'On this phone',
      other: 'Linked to {{provider}}',
      holds_one: '1 condition · since {{date}}',
      holds_other: '{{count}} conditions · since {{date}}',
      comesAlong:
        'The other account’s conditions, matches and purchases come along. Conditions stay active up to the limit, and the better plan applies.',
      dropsLink: 'Both accounts are linked to {{provider}}. The other one’s link will be dropped.',
      confirm: 'Keep this account',
      merged: 'The two accounts are now one.',
    },
    signOut: {
      label: 'Sign out',
      question: 'Sign out on this phone?',
      effect:
        'This phone stops getting your alerts. Sign in again to get your conditions and plan back.',
      done: 'You’re signed out.',
    },
    delete: {
      title: 'Delete account',
      headline: 'Everything in it will be erased',
      effect:
        'Your conditions, matches, plan, links and support messages go, on every device. Favourites stay on this phone.',
      yourSteps: 'Steps that only you can take',
      cancelPlan: 'Cancel your subscription',
      cancelPlanHint:
        'Deleting the account doesn’t stop billing. Cancel under Subscriptions in the App Store or Google Play.',
      revoke: 'Revoke your {{provider}} sign-in',
      revokeSteps: {
        apple:
          'At account.apple.com, open Sign-In and Security, then Sign in with Apple. Choose Hayamimi and stop using it.',
        google: 'At myaccount.google.com/connections, choose Hayamimi and delete the connection.',
      },
      ask: 'Delete my account',
      question: 'Delete your account?',
      noUndo: 'This can’t be undone.',
      confirm: 'Delete for good',
      done: 'Your account is deleted',
      doneHint: 'This phone now has a new, empty account.',
    },
  },
  ja: {
    title: 'アカウント',
    unlinkedWarning: 'アカウントが未連携です。アプリを削除すると、アカウントと条件が失われます。',
    link: '{{provider}}と連携',
    linked: '連携済み',
    nowLinked: '連携しました。別の端末でも{{provider}}でサインインすれば条件を引き継げます。',
    haveAccount: 'アカウントをお持ちの方',
    signIn: {
      title: 'サインイン',
      headline: 'この端末に条件を引き継ぐ',
      hint: '以前の端末で連携した方法でサインインすると、条件、見つけた商品、プランを引き継げます。',
      with: '{{provider}}でサインイン',
      restored: 'おかえりなさい。条件を引き継ぎました。',
      linked:
        'この{{provider}}アカウントに以前のデータはないため、現在のアカウントと連携しました。',
      unavailable: 'このバージョンではサインインを利用できません。',
    },
    keep: {
      title: 'どちらのアカウントを残しますか？',
      why: 'この{{provider}}アカウントは、すでに別のアカウントと連携しています。',
      current: 'この端末',
      other: '{{provider}}と連携済み',
      holds_one: '条件1件・{{date}}から利用',
      holds_other: '条件{{count}}件・{{date}}から利用',
      comesAlong:
        'もう一方の条件、見つけた商品、購入も引き継がれます。条件は上限まで有効なままで、上位のプランが適用されます。',
      dropsLink: '両方が{{provider}}と連携しています。残さないほうの連携は解除されます。',
      confirm: 'このアカウントを残す',
      merged: '2つのアカウントを統合しました。',
    },
    signOut: {
      label: 'サインアウト',
      question: 'サインアウトしますか？',
      effect:
        'この端末には通知が届かなくなります。条件とプランはアカウントに残り、サインインすれば元に戻ります。',
      done: 'サインアウトしました。',
    },
    delete: {
      title: 'アカウントを削除',
      headline: 'すべてのデータが消去されます',
      effect:
        '条件、見つけた商品、プラン、連携、お問い合わせが全端末から消えます。お気に入りはこの端末に残ります。',
      yourSteps: 'ご自身で行う手続き',
      cancelPlan: 'サブスクリプションの解約',
      cancelPlanHint:
        'アカウントを削除しても課金は止まりません。App StoreまたはGoogle Playで解約してください。',
      revoke: '{{provider}}でのサインインを解除',
      revokeSteps: {
        apple:
          'account.apple.com の「サインインとセキュリティ」から「Appleでサインイン」を開き、Hayamimiの使用を停止します。',
        google: 'myaccount.google.com/connections でHayamimiを選び、接続を削除します。',
      },
      ask: 'アカウントを削除する',
      question: 'アカウントを削除しますか？',
      noUndo: 'この操作は取り消せません。',
      confirm: '完全に削除',
      done: 'アカウントを削除しました',
      doneHint: 'この端末は新しい空のアカウントになりました。',
    },
  },
});
