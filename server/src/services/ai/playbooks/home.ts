import { words, type Playbook } from './playbook';

const CLEAN =
  'clean(?:ing)?|tidy(?:ing)?|scrub|sort(?: out)?|blitz|do|clear(?: out)?|declutter(?:ing)?|organi[sz]e';

export const HOME_PLAYBOOKS: readonly Playbook[] = [
  {
    example: 'Clean the oven',
    when: [words(CLEAN), words('oven|cooker|stove')],
    steps: [
      ['Put gloves and oven cleaner on the worktop', 5],
      ['Take out the oven racks and leave them to soak', 10],
      ['Coat the cold oven with cleaner and set a timer', 10],
      ['Wipe out the oven, then the door glass', 25],
      ['Scrub the racks and put them back', 15],
    ],
  },
  {
    example: 'Clean out the fridge',
    when: [words(`${CLEAN}|defrost`), words('fridge|freezer|refrigerator|pantry|larder')],
    steps: [
      ['Put a bin bag and a cloth by the door of the food store', 5],
      ['Throw out the food that is past saving', 10],
      ['Empty and wipe one shelf at a time', 20],
      ['Put the food back, oldest at the front', 5],
      ['Write what ran out on the shopping list', 5],
    ],
  },
  {
    example: 'Clean the kitchen',
    when: [words(CLEAN), words('kitchen')],
    steps: [
      ['Put on some music and throw away the kitchen rubbish', 5],
      ['Load the dishwasher or wash what is in the sink', 15],
      ['Put away everything on the worktops', 10],
      ['Wipe the worktops, hob and sink', 15],
      ['Sweep and mop the kitchen floor', 10],
    ],
  },
  {
    example: 'Clean the bathroom',
    when: [words(CLEAN), words('bathroom|toilet|shower|loo')],
    steps: [
      ['Spray the bath, sink and toilet, and walk away', 5],
      ['Take out the towels, empty bottles and bathroom bin', 5],
      ['Wipe the mirror and the sink', 10],
      ['Scrub the bath or shower', 15],
      ['Scrub the toilet', 5],
      ['Mop the bathroom floor and hang fresh towels', 10],
    ],
  },
  {
    example: 'Sort the wardrobe',
    when: [words(CLEAN), words('wardrobe|closet|clothes|drawer')],
    steps: [
      ['Get two bags: one to give away, one for worn-out clothes', 5],
      ['Pull out the clothes that clearly no longer fit', 15],
      ['Go through one drawer or rail, and put it back before the next', 30],
      ['Try on the maybes and decide', 15],
      ['Put the bags of clothes by the front door', 5],
    ],
  },
  {
    example: 'Clear out the garage',
    when: [words(`${CLEAN}|empty`), words('garage|loft|attic|shed|basement|cellar|cupboard|spare room')],
    steps: [
      ['Take a "before" photo and pick one corner to clear', 5],
      ['Set out three boxes: keep, give away, rubbish', 5],
      ['Bag the obvious rubbish in that corner', 20],
      ['Sort what is left in the corner, one box at a time', 45],
      ['Put the keepers back and label their boxes', 20],
      ['Drop off the give-aways and the rubbish', 30],
    ],
  },
  {
    example: 'Sort the toys',
    when: [words(CLEAN), words('toy|playroom|lego')],
    steps: [
      ['Get one box for broken toys and one for outgrown ones', 5],
      ['Gather the loose toys into one heap', 10],
      ['Take out the broken and outgrown toys', 15],
      ['Give each kind of toy one tub', 20],
      ['Put the outgrown toys by the front door', 5],
    ],
  },
  {
    example: 'Tidy the bedroom',
    when: [words(CLEAN), words('bedroom|room|lounge|hall|hallway')],
    steps: [
      ['Walk round the room with a bin bag', 5],
      ['Carry cups and plates to the kitchen', 5],
      ['Put loose clothes in the wash or away', 10],
      ['Put what belongs elsewhere in one basket, and deliver it', 10],
      ['Clear and wipe one surface at a time', 10],
      ['Vacuum the room', 10],
    ],
  },
  {
    example: 'Clean the house',
    when: [words(`${CLEAN}|hoover|vacuum`), words('house|flat|apartment|home|downstairs|upstairs|spring')],
    steps: [
      ['Open a window and put on some music', 5],
      ['Take a bin bag and a basket through every room', 15],
      ['Wipe down the kitchen', 20],
      ['Wipe down the bathroom', 20],
      ['Dust the surfaces that you can see', 15],
      ['Vacuum the middle of each floor', 20],
    ],
  },
  {
    example: 'Catch up on the laundry',
    when: [words('laundry|washing(?![ -]up| machine)|ironing')],
    steps: [
      ['Carry the laundry basket to the machine', 5],
      ['Start one load, and set an alarm for when it ends', 5],
      ['Hang the load up or move it to the dryer', 10],
      ['Fold the dry clothes into one pile for each person', 20],
      ['Put each pile of clothes away', 10],
    ],
  },
  {
    example: 'Do the washing up',
    when: [words('dishes|washing[ -]up')],
    steps: [
      ['Fill the sink with hot soapy water', 5],
      ['Gather the dishes from every room, and soak the pans', 5],
      ['Wash the glasses, cutlery and plates', 10],
      ['Wash the pans', 10],
      ['Put the dishes away and wipe the sink', 5],
    ],
  },
  {
    example: 'Clean the car',
    when: [words(`${CLEAN}|wash|valet`), words('car|van')],
    steps: [
      ['Take a bag out to the car and fill it with rubbish', 5],
      ['Carry in what does not live in the car', 5],
      ['Shake the mats and vacuum the seats', 15],
      ['Wipe the dashboard and the inside of the windows', 10],
      ['Wash and rinse the car from the roof down', 20],
    ],
  },
  {
    example: 'Weed the garden',
    when: [words('garden|gardening|weed|weeding|lawn|yard|hedge')],
    steps: [
      ['Put on shoes and choose one patch of the garden', 5],
      ['Get out gloves, tools and a garden sack', 5],
      ['Clear toys, sticks and leaves from the patch', 10],
      ['Mow, cut or weed that patch only', 35],
      ['Bag the cuttings and put the tools away', 10],
    ],
  },
  {
    example: 'Paint the bedroom',
    when: [words('paint|painting|repaint|decorate|redecorate')],
    steps: [
      ['Photograph what needs painting and note its size', 5],
      ['Choose the colour and list what you need', 15],
      ['Buy paint, tape and brushes', 40],
      ['Cover the floor, wipe the surface and tape the edges', 30],
      ['Paint the first coat', 75],
      ['Paint the second coat', 60],
      ['Peel off the tape and wash the brushes', 20],
    ],
  },
  {
    example: 'Assemble the bookcase',
    when: [
      words('assemble|flat[ -]?pack|put together|build (?:the|a) (?:bed|desk|wardrobe|shelves|bookcase|cot)'),
    ],
    steps: [
      ['Open the box and find the instructions', 5],
      ['Count the parts and put the screws in a bowl', 10],
      ['Fetch the tools and clear some floor', 5],
      ['Follow the instructions, ticking each page', 50],
      ['Fix it to the wall if it could tip', 15],
      ['Flatten the cardboard', 5],
    ],
  },
  {
    example: 'Fix the dripping tap',
    when: [words('fix|repair|mend|unblock')],
    steps: [
      ['Take a photo of what is broken', 5],
      ['Watch one video on the repair, and decide: you or a tradesperson', 10],
      ['Get the part and the tools', 20],
      ['Make it safe (water or power off), then do the repair', 30],
      ['Test the repair and put the tools away', 5],
    ],
  },
  {
    example: 'Get quotes from a plumber',
    when: [words('plumber|electrician|builder|roofer|handyman|tradesperson|boiler service')],
    steps: [
      ['Write two lines about the job and take a photo', 5],
      ['Find three tradespeople, asking a neighbour first', 15],
      ['Send all three the same message', 10],
      ['Compare the quotes and choose one', 15],
      ['Agree a day for the work and put it in the calendar', 5],
    ],
  },
  {
    example: 'Pack for the house move',
    when: [words('mov(?:e|ing) (?:house|home|out)|house move|removal')],
    steps: [
      ['Write the moving date on a note and list the rooms', 5],
      ['Book the van or the movers', 30],
      ['Get boxes, tape and a marker', 30],
      ['Pack the room that you use least, labelling each box', 90],
      ['Pack the other rooms, one at a time', 150],
      ['Give the new address to the school, bank and doctor', 40],
      ['Pack a first-night box: kettle, chargers, medicines, bedding', 20],
    ],
  },
  {
    example: 'Sell the old pram',
    when: [words('sell|ebay|vinted')],
    steps: [
      ['Put the thing to sell by a window', 5],
      ['Wipe it and take four photos', 10],
      ['Look up what three like it sold for', 10],
      ['Write the listing and publish it', 15],
      ['Wrap it, ready for the buyer', 10],
    ],
  },
];
