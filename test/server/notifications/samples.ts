export const emailSamples = {
  buildNotificationEmail: {
    title: 'Follow-up due',
    body: 'Call Ada',
    workspaceName: 'Harbour Studio',
    url: 'https://work.example.com/app/',
  },
};
