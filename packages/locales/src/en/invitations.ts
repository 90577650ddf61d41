export const invitations = {
  title: 'Invitation',
  shareLink: 'Share invitation',
  copyLink: 'Copy invitation link',
  shareText: 'Join {{title, isolate}} on Halaqa:\n{{url}}',
  showQr: 'Show QR code',
  qrLabel: 'QR code of the invitation link',
  scan: "Scan with your phone's camera to join",
  orEnterCode: 'Or enter this code in Halaqa',
  orBrowse: 'Or find it under Open rooms in Halaqa',
  join: 'Join room',
  openInApp: 'Open in the Halaqa app',
  pendingTitle: 'You are invited to a room',
  pendingText: 'Create an account or sign in to see it and join.',
  expired: 'This invitation no longer works',
  askTeacher: 'Ask your teacher for a new link or code.',
  otherServer: 'This invitation is for the server {{host, isolate}}',
  otherServerHint:
    'You are signed in to {{host, isolate}}. Sign out to change the server, or continue in your browser.',
  useServer: 'Use that server',
  serverWarning:
    "This address came from a link. Save it only if it is your university's: it will receive your e-mail address and password.",
};
