import {startGuide, type Tour} from './guide';

export const settings: Tour = async setting => {
  const account = await setting.createAccount();
  const {press, pressRow, tab, type, stop, stopAtEnd, stopLoadingAndFailed, phone, t} =
    await startGuide(setting, {account});
  await tab('common.tabs.Settings');
  await stop('top', 'account.unlinkedWarning');
  await phone.getByRole('switch', {name: t('notifications.quietHours')}).click();
  await pressRow('notifications.schedule');
  await stop('quiet-hours', 'notifications.minute');
  await press('common.close');
  await stopAtEnd('end');

  await stopLoadingAndFailed('console-code', /console-codes/, () => pressRow('webConsole.code'));
  await stop('console-code');
  await press('common.back');

  await pressRow('support.title');
  await stop('support', 'support.replyToHint');
  await press('support.send');
  await stop('support-invalid', 'support.messageBlank');
  await type('support.replyTo', 'me@example.com');
  await type('support.message', 'Hello');
  await press('support.send');
  await stop('support-sent', 'support.sent');
  await press('common.back');

  for (const page of ['terms', 'privacy'] as const) {
    await pressRow(`legal.${page}.title`);
    await stop(page);
    await press('common.back');
  }

  await press('settings.upgrade');
  await setting.dev.setPlan(account.accountId, 'yearly');
  await stop('pro-welcome', 'paywall.welcome');
  await press('common.done');

  await pressRow('account.delete.title');
  await stop('delete-account', 'account.delete.headline');
  await press('account.delete.ask');
  await stop('delete-account-confirm', 'account.delete.noUndo');
  await press('account.delete.confirm');
  await stop('delete-account-done', 'account.delete.done');
};
