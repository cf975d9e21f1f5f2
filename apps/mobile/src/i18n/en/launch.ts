export const launch = {
  crashTitle: 'Something went wrong',
  crashMessage: 'Chalkmark couldn’t show this screen. Nothing has been deleted from your diary.',
  carryOn: 'Carry on',
  updateTitle: 'Update Chalkmark',
  updateMessage:
    'A newer version of Chalkmark wrote this diary. Update the app to open it. Nothing has been changed.',
  erasingTitle: 'Deleting all data',
  erasingMessage: 'This only takes a moment.',
  erasingFailed: 'Some data couldn’t be deleted. Restart your phone and try again.',
} as const;
