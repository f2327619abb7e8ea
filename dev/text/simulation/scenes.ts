// What the simulated pans pass over. Each scene is a list of blocks, some of which
// differ only by a dose, a number or a "not". A tab stands before a price.

export const SCENES: string[][] = [
  ['Exit', 'No exit', 'Push bar to open'],
  ['Platform 1', 'Platform 2', 'Platform 12'],
  [
    'Northbound trains\nthis way',
    'Southbound trains\nthis way',
    'Ticket office',
  ],
  [
    'Warfarin 1 mg tablets\nTake one each evening',
    'Warfarin 5 mg tablets\nTake one each evening',
  ],
  [
    'Give 2.5 ml twice daily',
    'Give 25 ml twice daily',
    'Shake well before use',
  ],
  [
    'This is suitable for\npeople with nut allergies',
    'This is not suitable for\npeople with nut allergies',
  ],
  [
    'Sortie de secours',
    'Merci de fermer\nla porte en sortant',
    'Défense de fumer',
  ],
  [
    'Tomato soup\t4.50',
    'Grilled salmon\t12.80',
    'Mushroom risotto\t11.20',
    'Apple crumble\t5.50',
  ],
  [
    'Pharmacy\nOpen 9:00 to 17:30\nClosed on Sundays',
    'Please wait here\nuntil you are called',
  ],
  [
    'Dear Mrs Okafor,',
    'We are writing to tell you that your\nappointment at the eye clinic has moved\nto Tuesday 14 March at 10:40. Please\nbring this letter and your glasses.',
    'The drops that we use can blur your\nsight for a few hours, so do not drive\nyourself home. A friend is welcome to\nstay with you during the visit.',
    'Yours sincerely,\nThe booking team',
  ],
];
