/** Each notice: its title, then its body. */
export const en = {
  gift_paid: [
    'Thank you for your gift',
    'Your card gift of {{amount}} now counts toward the case.',
  ],
  gift_failed: [
    'Payment not completed',
    'Your card payment of {{amount}} did not go through.',
  ],
  gift_flagged: [
    'We are checking your payment',
    'The payment service reported a different amount. Please do not pay again.',
  ],
  pick_up_scheduled: [
    'Pick-up scheduled',
    "We will come on {{time}}. Open Himma for the collector's name and door code.",
  ],
  collector_changed: [
    'Your collector has changed',
    'Open Himma to see who is coming and the new door code.',
  ],
  pick_up_reminder: [
    'Your pick-up is soon',
    'Our collector comes on {{time}}. Ask for the door code.',
  ],
  gift_received: [
    'Thank you for your gift',
    'We received {{amount}} from you. Your receipt is ready.',
  ],
  pick_up_cancelled: [
    'Pick-up cancelled',
    'The pick-up of your {{amount}} gift was cancelled.',
  ],
  gift_corrected: [
    'Your receipt was corrected',
    'Your gift is now recorded as {{amount}}. Call us if that is wrong.',
  ],
  gift_case_closed: [
    'The case has closed',
    'A case you pledged to has closed. You can keep or cancel your pick-up.',
  ],
  money_delivered: [
    'Your gift has arrived',
    'We handed over {{amount}} for a case you gave to.',
  ],
  appointment_scheduled: [
    'Appointment booked',
    'Your blood donation is on {{time}}.',
  ],
  appointment_reminder: [
    'Your appointment is soon',
    'You give blood on {{time}}. Eat, drink water and bring your ID.',
  ],
  blood_donated: [
    'Thank you for giving blood',
    'Your donation is recorded. Rest well today.',
  ],
  volunteering_cancelled: [
    'Volunteering cancelled',
    'Your offer to give blood was cancelled.',
  ],
  volunteering_not_needed: [
    'The patient has enough blood',
    'Thank you for coming forward. There is no need to go.',
  ],
  volunteering_under_review: [
    'The patient has enough blood',
    'Your appointment stands for now. We will call you about it.',
  ],
  volunteering_request_edited: [
    'The blood request has changed',
    'Its hospital or date has changed. Open it before you go.',
  ],
  volunteering_request_closed: [
    'The blood request has closed',
    'Your volunteering was cancelled. Thank you for coming forward.',
  ],
  blood_alert: [
    'A patient needs blood you can give',
    '{{type}} blood is urgently needed. Can you help?',
  ],
  poster_approved: [
    'You are verified',
    'You can now publish cases and blood requests from Manage.',
  ],
  poster_rejected: [
    'Your application needs changes',
    'Open it to read the reason and send it again.',
  ],
  poster_suspended: [
    'Your publishing is suspended',
    'Your items are hidden for now. Open Himma to read the reason.',
  ],
  poster_edited: [
    'Your poster details changed',
    'The team updated the details that donors see.',
  ],
  case_approved: ['Your case is live', 'Donors can now see it and give.'],
  case_rejected: [
    'Your case needs changes',
    'Open it to read the reason and send it again.',
  ],
  revision_approved: [
    'Your edit is live',
    'Donors now see the new version of your case.',
  ],
  revision_rejected: [
    'Your edit was not approved',
    'The case stays live as it was. Open it to read the reason.',
  ],
  case_funded: ['Your case is funded', 'It has reached its target.'],
  case_reopened: [
    'Your case is open again',
    'A corrected gift took it below its target.',
  ],
  case_closed: [
    'Your case was closed',
    'The team closed it. It takes no new gifts.',
  ],
  case_delivered: [
    'Money delivered',
    'The team recorded {{amount}} handed over for your case.',
  ],
  case_delivery_reversed: [
    'A delivery was reversed',
    'An entry of {{amount}} for your case was a mistake.',
  ],
  request_approved: [
    'Your blood request is live',
    'Volunteers can now see it.',
  ],
  request_edited: [
    'Your blood request changed',
    'The team updated its details.',
  ],
  request_rejected: [
    'Your blood request was not approved',
    'Open it to read the reason.',
  ],
  request_unit_given: [
    'A unit was donated',
    'A volunteer gave blood for your request.',
  ],
  request_fulfilled: [
    'Your blood request is fulfilled',
    'All the units have been donated.',
  ],
  request_closed: ['Your blood request was closed', 'The team closed it.'],
  team_critical_request: [
    'Critical blood request',
    'A request for {{type}} blood is waiting for review.',
  ],
  team_pick_up_assigned: [
    'A pick-up is now yours',
    'A colleague handed you a cash pick-up.',
  ],
  team_volunteer_assigned: [
    'A volunteer is now yours',
    'A colleague asked you to follow up a blood volunteer.',
  ],
  team_gift_corrected: [
    'A gift you collected was corrected',
    'It is now {{amount}}, and your cash balance follows.',
  ],
  team_hand_in_confirmed: [
    'Hand-in confirmed',
    '{{amount}} has left your cash balance.',
  ],
  team_hand_in_declined: [
    'Hand-in declined',
    '{{amount}} stays on your cash balance.',
  ],
} satisfies Record<string, [string, string]>;

export type NoticeKind = keyof typeof en;
