import {defineStrings} from '../defineStrings';

export const support = defineStrings({
  en: {
    title: 'Contact support',
    priority: 'Priority',
    priorityHint: 'Priority support: with Pro, your message goes to the front of the queue.',
    replyTo: 'Your email address',
    replyToHint: 'Used only to answer you.',
    message: 'How can we help?',
    messageHint: 'For a missed alert, tell us the condition and the item’s address.',
    messageBlank: 'Write a message.',
    messageTooLong: 'A message can have at most {{max}} characters.',
    send: 'Send message',
    sent: 'Message sent',
    sentAsPriority: 'Sent as a priority message',
    sentHint: 'We’ll answer at {{address}}.',
  },
  ja: {
    title: 'お問い合わせ',
    priority: '優先対応',
    priorityHint: '優先サポート：Proのお問い合わせには優先して対応します。',
    replyTo: 'メールアドレス',
    replyToHint: '返信にのみ使用します。',
    message: 'お問い合わせ内容',
    messageHint: '通知が届かなかった場合は、条件と商品のURLをお知らせください。',
    messageBlank: 'お問い合わせ内容を入力してください。',
    messageTooLong: '{{max}}文字以内で入力してください。',
    send: '送信する',
    sent: '送信しました',
    sentAsPriority: '優先対応で受け付けました',
    sentHint: '{{address}}宛てに返信します。',
  },
});
