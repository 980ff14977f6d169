// Everyone here is made up.

export const testLogins = {
  donor: {
    role: 'Donor',
    phone: '+9647700000001',
    name: 'Zainab Hadi',
    blood_type: 'O+',
    governorate_code: 'IQ-BG',
  },
  poster: {
    role: 'Poster',
    phone: '+9647700000002',
    name: 'Mustafa Karim',
    blood_type: 'B+',
    governorate_code: 'IQ-BG',
  },
  collector: {
    role: 'Staff',
    phone: '+9647700000003',
    name: 'Noor Salim',
    blood_type: null,
    governorate_code: 'IQ-BG',
  },
  treasurer: {
    role: 'Second staff',
    phone: '+9647700000004',
    name: 'Aram Jalal',
    blood_type: null,
    governorate_code: 'IQ-AR',
  },
} as const;

export const otherDonors = [
  'حيدر عباس',
  'شیلان عومەر',
  'Maryam Yousif',
  'سجاد كاظم',
  'ڕێبین ئازاد',
  'هدى جاسم',
];

/** The first belongs to the poster's test login. */
export const posters = [
  { name: 'جمعية ضفاف دجلة', kind: 'organization', governorate_code: 'IQ-BG' },
  {
    name: 'ڕێکخراوی چرای هیوا',
    kind: 'organization',
    governorate_code: 'IQ-AR',
  },
  {
    name: 'Two Rivers Neighbours',
    kind: 'organization',
    governorate_code: 'IQ-NI',
  },
  { name: 'أم يوسف البصرية', kind: 'individual', governorate_code: 'IQ-BA' },
] as const;
