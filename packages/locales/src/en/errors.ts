export const errors = {
  invalid_input: 'Some of the details are not valid.',
  wrong_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
  moodle_refused: 'Moodle did not accept these details.',
  unauthorized: 'Please sign in again.',
  wrong_credentials: 'The e-mail address or password is wrong.',
  forbidden: 'You are not allowed to do this.',
  suspended: 'Your participation is suspended',
  removed: 'You were removed from this room',
  read_only: 'This room is read-only.',
  not_found: 'This is no longer available.',
  code_not_found: 'Code not found',
  pin_limit: 'A room can have three pinned messages.',
  resubmission_closed: 'The deadline has passed, so your last submission stands.',
  no_submissions: 'Nobody has submitted yet.',
  room_deleted: 'This room no longer exists',
  too_large: 'This is too large to send. A file can be up to 25 MB.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  internal_error: 'Something went wrong on the server. Try again.',
  unavailable: 'Cannot reach the server. Check your connection and try again.',
  device: 'This device could not complete that. Check its free space and try again.',
};

export const fieldErrors = {
  required: 'Fill in this field.',
  invalid: 'This is not valid.',
  too_short_one: 'Use at least one character.',
  too_short_other: 'Use at least {{count}} characters.',
  too_long_one: 'Use at most one character.',
  too_long_other: 'Use at most {{count}} characters.',
  invalid_email: 'Enter an address like name@university.edu.',
  invalid_url: 'Enter a link that starts with https:// or http://.',
  invalid_code: 'Enter the six digits from the e-mail.',
  invalid_image: 'This picture is damaged or too large to show. Send it as a file instead.',
  empty_file: 'The file is empty.',
  domain_not_allowed: 'Sign up with your university e-mail address.',
  teacher_domain_not_allowed: 'Teachers must sign up with a staff e-mail address.',
};

export const restrictions = {
  archived: 'This room is archived',
  suspended: 'Your participation is suspended',
  teacher_only: 'Only the teacher can post right now',
};
