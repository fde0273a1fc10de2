import { words, type Playbook } from './playbook';

const ARRANGE = 'plan|planning|organi[sz]e|arrange|sort(?: out)?|book|host|throw|prepare|prep|get ready';

export const FAMILY_PLAYBOOKS: readonly Playbook[] = [
  {
    example: 'Pack for the school trip',
    when: [words('school trip|field trip|residential|camp|sleepover|year \\d+ trip')],
    steps: [
      ['Find the letter or kit list for the trip', 5],
      ['Sign the consent form and pay', 10],
      ['Lay out the kit with your child, ticking the list', 20],
      ['Buy or borrow what is missing', 25],
      ['Put names on things and pack the bag together', 15],
      ['Put the bag by the door, with a note for lunch and medicines', 5],
    ],
  },
  {
    example: 'Pack for the holiday',
    when: [words('pack|packing'), words('holiday|vacation|trip|weekend|suitcase|case|flight|camping')],
    steps: [
      ['Get the suitcases out and open them', 5],
      ['Check the forecast and write a packing list for each person', 15],
      ['Wash the clothes that are on the list', 10],
      ['Pack clothes, one person at a time', 40],
      ['Pack medicines, toiletries and chargers', 15],
      ['Put passports, tickets and keys in one bag', 5],
      ['Tape a list of last-minute things to the door', 5],
    ],
  },
  {
    example: 'Plan the summer holiday',
    when: [words(ARRANGE), words('holiday|vacation|trip|flight|hotel|getaway|weekend away')],
    steps: [
      ['Write down the dates and the most that you can spend', 5],
      ["Check that everyone's passport and time off will do", 10],
      ['Shortlist three places, then stop looking', 30],
      ['Choose one with the family', 15],
      ['Book the travel and the place to stay', 40],
      ['Save the bookings and put the dates in the calendar', 10],
    ],
  },
  {
    example: 'Buy a birthday present',
    when: [words('gift|present'), words('buy|get|find|order|choose|wrap|shop|sort')],
    steps: [
      ['Write down three things that they like', 5],
      ['Set a price and choose the first gift that fits', 15],
      ['Buy or order the gift and a card', 20],
      ['Wrap the gift and write the card', 10],
      ['Put the gift where you will see it on the day', 5],
    ],
  },
  {
    example: 'Write thank-you cards',
    when: [words('thank[ -]you|cards|invitation|invite'), words('write|send|do|post|mail')],
    steps: [
      ['List who gets a card', 5],
      ['Put cards, stamps and a pen on the table', 5],
      ['Find the missing addresses', 10],
      ['Write two lines in each card', 30],
      ['Post the cards', 10],
    ],
  },
  {
    example: 'Bake the birthday cake',
    when: [words('bake|baking|make (?:the|a) (?:birthday )?cake')],
    steps: [
      ['Choose one recipe and keep it open', 5],
      ['Check the cupboard and buy what is missing', 25],
      ['Weigh everything out and heat the oven', 10],
      ['Mix and bake, with a timer on', 45],
      ['Decorate it when it is cold', 25],
      ['Wash the baking things', 10],
    ],
  },
  {
    example: 'Plan the birthday party',
    when: [words('party|birthday'), words(`${ARRANGE}|party`)],
    steps: [
      ["Write down the party's date, budget and number of guests", 5],
      ['Choose the place and book it', 20],
      ['Send the invitations, asking about allergies', 20],
      ['Order the cake and plan simple food', 15],
      ['Buy decorations, candles and party bags', 40],
      ['Choose three games and ask one adult to help', 15],
      ['Chase the guests who have not replied', 10],
    ],
  },
  {
    example: 'Get ready for Christmas',
    when: [
      words(`${ARRANGE}|shopping`),
      words('christmas|xmas|thanksgiving|eid|diwali|hanukkah|passover|easter'),
    ],
    steps: [
      ['Write down who is coming, and when', 5],
      ['Agree a budget and list the gifts', 20],
      ['Order the gifts in one sitting', 45],
      ['Plan the main meal and book the food delivery', 30],
      ['Wrap and label the gifts', 40],
      ['Give each adult one job for the day', 10],
    ],
  },
  {
    example: 'Get ready for the guests',
    when: [words('guests|visitors|in-laws|dinner party')],
    steps: [
      ['Message the guests to confirm the time and any diets', 5],
      ['Choose one easy meal and buy for it', 35],
      ['Put the clutter in one basket, out of sight', 10],
      ['Wipe the bathroom and put out towels', 15],
      ['Make up the bed or lay the table', 15],
    ],
  },
  {
    example: 'Buy the school uniform',
    when: [words('uniform|back to school|school (?:shoes|supplies)|new term')],
    steps: [
      ["Find the school's list of what to bring", 5],
      ["Have your child try on last term's things", 20],
      ['Write down what is missing, with sizes', 5],
      ['Order or buy it all in one go', 35],
      ['Put names on everything', 20],
      ['Pack the school bag and put it by the door', 5],
    ],
  },
  {
    example: 'Make the World Book Day costume',
    when: [words('costume|fancy dress|dress[ -]up')],
    steps: [
      ['Offer your child two costume ideas to choose from', 5],
      ['Hunt the house for costume parts', 15],
      ['Buy or borrow the one thing that is missing', 20],
      ['Put the costume together', 30],
      ['Have a try-on and hang it with the school things', 10],
    ],
  },
  {
    example: 'Help with the school project',
    when: [words('homework|(?:school|science) project|revis(?:e|ion)|study|exam')],
    steps: [
      ['Read what the teacher asked for, and note the date', 5],
      ['Clear the table and get out what is needed', 5],
      ['Do the easiest part first', 15],
      ['Do the main part, with a timer and a snack', 30],
      ['Check it against what was asked', 10],
      ['Put the work in the school bag', 5],
    ],
  },
  {
    example: 'Arrange childcare for half term',
    when: [words('childcare|babysitter|childminder|nanny|holiday club')],
    steps: [
      ['Write down the days and hours that need cover', 5],
      ['List three people or clubs to ask', 10],
      ['Message all three about those days', 10],
      ['Confirm one and pay any deposit', 10],
      ['Send them the address, allergies and your number', 5],
      ['Put who takes and collects in the calendar', 5],
    ],
  },
  {
    example: 'Sign up for swimming lessons',
    when: [words('sign up|enrol|enroll|register|book'), words('lesson|club|class|classes|team')],
    steps: [
      ['Look at the calendar for a free afternoon', 5],
      ['Find two classes nearby, with times and prices', 15],
      ['Let your child choose, then sign up', 15],
      ['Get the kit that the class needs', 20],
      ['Add the class to the calendar, with who takes and collects', 5],
    ],
  },
  {
    example: 'Plan the meals for the week',
    when: [words("meal[ -]?plan(?:ning)?|plan (?:the |our |this week'?s )?(?:meals|dinners)|menu")],
    steps: [
      ['Look in the fridge for what needs eating', 5],
      ['Mark the busy evenings, which get the easiest meals', 5],
      ['Choose five dinners that everyone already likes', 10],
      ['Write the shopping list from those dinners', 10],
      ['Stick the meal plan on the fridge', 5],
    ],
  },
  {
    example: 'Do the food shop',
    when: [words('groceries|grocery|(?:food|big|weekly) shop(?:ping)?|supermarket')],
    steps: [
      ['Take a photo of the inside of the fridge', 5],
      ['Write the shopping list, in the order of the aisles', 10],
      ['Buy what is on the list', 40],
      ['Put the cold food away first, then the rest', 15],
    ],
  },
  {
    example: 'Batch cook for the freezer',
    when: [words('batch[ -]cook(?:ing)?|meal prep|cook for')],
    steps: [
      ['Choose one recipe that freezes well', 5],
      ['Get out the ingredients, pans and tubs', 10],
      ['Chop everything', 20],
      ['Cook it, with a timer on', 40],
      ['Portion, label and freeze it once cool', 15],
      ['Wash the pans', 10],
    ],
  },
  {
    example: 'Get the car serviced',
    when: [words('car|van|mot'), words('service|serviced|mot|inspection|tyre|tire|oil change')],
    steps: [
      ["Find the car's registration, mileage and last service date", 5],
      ['Choose two days when you can do without the car', 5],
      ['Call the garage and book it in', 10],
      ['Arrange a lift there and back', 5],
      ['Put the drop-off and collection in the calendar', 5],
    ],
  },
  {
    example: 'Reorder the prescription',
    when: [words('prescription|medication|meds|refill')],
    steps: [
      ['Count how many days of medicine are left', 5],
      ['Request the repeat prescription', 10],
      ['Check with the pharmacy that it is ready', 5],
      ['Collect the medicine', 20],
      ['Add a task to reorder a week before it runs out', 5],
    ],
  },
  {
    example: 'Prepare for the assessment',
    when: [
      words('prepare|prep|get ready|notes|questions'),
      words("assessment|appointment|parents'? evening|review|meeting|interview"),
    ],
    steps: [
      ['Write down the one thing that you most want from it', 5],
      ['Note three recent examples, with dates', 15],
      ['Write your three main questions', 10],
      ['Gather the letters and reports to bring', 10],
      ['Check the address and how long it takes to get there', 5],
    ],
  },
  {
    example: 'Book the dentist',
    when: [
      words('book|make|schedule|arrange|call|ring|phone'),
      words('dentist|doctor|gp|vet|optician|appointment|check-?up|haircut|vaccination'),
    ],
    steps: [
      ['Find the phone number or the booking page', 5],
      ['Write down what it is for, and three times that suit', 5],
      ['Call or book online', 15],
      ['Put the appointment in the calendar, with its place', 5],
    ],
  },
  {
    example: 'Return the parcel',
    when: [
      words('return|send back|take back'),
      words('parcel|package|order|shoes|boots|dress|jacket|item|amazon'),
    ],
    steps: [
      ['Find the order email and check the last day for returns', 5],
      ['Start the return and get the label or code', 10],
      ['Pack the parcel and put it by the front door', 10],
      ['Drop off the parcel and photograph the receipt', 20],
      ['Add a task to check that the refund came', 5],
    ],
  },
];
