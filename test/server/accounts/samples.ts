export const operationSamples = {
  me_update: () => ({ name: 'New Name', timeZone: 'Asia/Tokyo' }),
};

export const emailSamples = {
  buildSignInCodeEmail: { code: '123456' },
  buildSignUpInvitationEmail: { appUrl: 'https://work.example.com/app/' },
};
