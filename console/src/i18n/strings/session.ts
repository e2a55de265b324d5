import {defineStrings} from './define';

const providers = {apple: 'Apple', google: 'Google'};

export const session = defineStrings(
  {
    providers,
    signIn: {
      title: 'Sign in',
      lead: 'Edit all your conditions like a spreadsheet.',
      code: 'Code from the app',
      codeLength: '8 letters and digits',
      submit: 'Sign in',
      incomplete: 'The code has 8 characters.',
      or: 'or use a linked account',
      with: 'Sign in with {{provider}}',
      providerFailed: '{{provider}} sign-in did not work. Try again, or use a code.',
      notLinked:
        'This {{provider}} account is not linked to Hayamimi. Link it in the app’s Settings, or use a code.',
      whereTitle: 'Where to find your code',
      steps: [
        'Open Hayamimi on your phone.',
        'In Settings, tap “Sign-in code”.',
        'Type it here. It works once, within 10 minutes.',
      ],
      farewell: {
        signedOut: 'You are signed out.',
        ended: 'Your session has ended. Sign in again to carry on.',
        endedUnsaved:
          'Your session ended before your last changes were saved. Sign in and make them again.',
        deleted: 'Your account has been deleted.',
      },
    },
    account: {
      title: 'Account',
      tiers: {free: 'Free', pro: 'Pro'},
      linked: 'Linked to {{list}}',
      unlinked: 'Not linked yet. Link Apple or Google in the app to keep your conditions safe.',
      signOut: 'Sign out',
      delete: 'Delete account',
      deleteTitle: 'Delete your account?',
      deleteWarning:
        'This deletes every condition and match, here and on your phones. Export your conditions first if you may want them again.',
      cancelSubscription:
        'Deleting the account does not stop your subscription. Cancel it in the App Store or Google Play.',
      revokeApple:
        'Afterwards, remove Hayamimi under “Sign in with Apple” in your Apple Account’s settings.',
      deleteConfirmation: 'I understand that this cannot be undone',
    },
  },
  {
    providers,
    signIn: {
      title: 'サインイン',
      lead: 'すべての条件を、表計算ソフトの感覚で編集できます。',
      code: 'アプリに表示されたコード',
      codeLength: '英数字8文字',
      submit: 'サインイン',
      incomplete: 'コードは8文字です。',
      or: 'または連携済みのアカウントで',
      with: '{{provider}}でサインイン',
      providerFailed:
        '{{provider}}でサインインできませんでした。もう一度試すか、コードをお使いください。',
      notLinked:
        'この{{provider}}アカウントはHayamimiと連携していません。アプリの設定で連携するか、コードをお使いください。',
      whereTitle: 'コードの確認方法',
      steps: [
        'スマートフォンでHayamimiを開きます。',
        '設定の「サインインコード」をタップします。',
        '10分以内に入力します。1回だけ使えます。',
      ],
      farewell: {
        signedOut: 'サインアウトしました。',
        ended: 'セッションが終了しました。もう一度サインインしてください。',
        endedUnsaved:
          '直前の変更を保存する前にセッションが終了しました。サインインして変更し直してください。',
        deleted: 'アカウントを削除しました。',
      },
    },
    account: {
      title: 'アカウント',
      tiers: {free: '無料', pro: 'Pro'},
      linked: '{{list}}と連携済み',
      unlinked: '未連携です。条件を失わないよう、アプリでAppleかGoogleと連携してください。',
      signOut: 'サインアウト',
      delete: 'アカウントを削除',
      deleteTitle: 'アカウントを削除しますか？',
      deleteWarning:
        'すべての条件と新着が、コンソールとスマートフォンの両方から削除されます。また使う可能性があれば、先に条件を書き出してください。',
      cancelSubscription:
        'アカウントを削除しても定期購入は止まりません。App StoreまたはGoogle Playで解約してください。',
      revokeApple:
        '削除後、Apple Accountの設定の「Appleでサインイン」からHayamimiを削除してください。',
      deleteConfirmation: '元に戻せないことを理解しました',
    },
  },
);
