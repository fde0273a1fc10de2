import { words, type Playbook } from './playbook';

export const PAPERWORK_PLAYBOOKS: readonly Playbook[] = [
  {
    example: 'Do the tax return',
    when: [words('tax (?:return|form)|taxes|self[ -]assessment')],
    steps: [
      ['Check that you can sign in to the tax website', 5],
      ["Find last year's return and list the papers that it used", 15],
      ['Gather payslips, bank interest and receipts in one folder', 40],
      ['Add up income and expenses', 40],
      ['Fill in the return, saving as you go', 60],
      ['Check the return and submit it', 15],
      ['Put the payment date in the calendar', 5],
    ],
  },
  {
    example: 'Renew the passport',
    when: [
      words("passport|visa|driving licen[cs]e|driver'?s licen[cs]e"),
      words('renew|renewal|apply|application|new|replace|get|sort'),
    ],
    steps: [
      ['Find the old document and note its expiry date', 5],
      ['Read the official list of what the application needs', 10],
      ['Get the photo taken', 20],
      ['Fill in the application and pay', 25],
      ['Post the documents by tracked mail', 20],
      ["Save the application's reference number", 5],
    ],
  },
  {
    example: 'Renew the car insurance',
    when: [
      words('insurance|broadband|energy (?:supplier|deal|tariff)|phone contract|mortgage|remortgage'),
      words('renew|renewal|switch|compare|review|sort|change|new|remortgage'),
    ],
    steps: [
      ['Find the renewal letter and note the price and date', 5],
      ['Gather the details that a quote asks for', 10],
      ['Get three quotes from one comparison site', 25],
      ['Ask the present company to match the best quote', 15],
      ['Choose one and sign up', 10],
      ["Save the papers and put next year's date in the calendar", 5],
    ],
  },
  {
    example: 'Pay the bills',
    when: [words('pay|paying'), words('bill|invoice|fine|fee|rent|tax')],
    steps: [
      ['Put the bills and your bank card in one place', 5],
      ['Write down each amount and due date', 10],
      ['Pay the bill that is due soonest', 5],
      ['Pay the other bills, or ask for more time', 15],
      ['Set up automatic payment for one regular bill', 10],
    ],
  },
  {
    example: 'Make a budget',
    when: [words('budget|budgeting|finances|spending')],
    steps: [
      ['Open the banking app and write down the balance', 5],
      ['List what comes in each month', 10],
      ["List the fixed bills from last month's statement", 20],
      ["Add up last month's food, travel and extras, roughly", 25],
      ['Choose one weekly spending figure', 10],
      ['Set up one automatic transfer for bills or savings', 10],
    ],
  },
  {
    example: 'Claim expenses',
    when: [words('expenses|receipt|claim|reimbursement')],
    steps: [
      ['Empty the receipts from your wallet and bag', 5],
      ['Search your email for the other receipts', 10],
      ['Photograph each receipt', 10],
      ['Enter the amounts in the claim', 20],
      ['Send the claim and note when to expect the money', 5],
    ],
  },
  {
    example: 'Cancel the gym membership',
    when: [words('cancel'), words('subscription|membership|contract|trial')],
    steps: [
      ['Find the last email from the company', 5],
      ['Look up how to cancel, and the notice period', 5],
      ['Cancel it, and say no to the offers', 15],
      ['Save a screenshot of the confirmation', 5],
    ],
  },
  {
    example: 'Sort the paperwork',
    when: [words('paperwork|filing|papers|admin|(?:open|sort|through) the (?:post|mail)')],
    steps: [
      ['Put all the loose papers in one pile', 5],
      ['Open every envelope and recycle the junk', 10],
      ['Split the papers in two: needs action, and keep', 15],
      ['Deal with the papers that take two minutes', 15],
      ['Add a task for each paper that is left', 10],
      ['Put the keepers in one folder', 5],
    ],
  },
  {
    example: 'Clear my inbox',
    when: [words('inbox|emails')],
    steps: [
      ['Open the inbox and close every other tab', 5],
      ['Archive the newsletters and adverts in bulk', 10],
      ['Answer the emails that take two minutes', 15],
      ['Add a task for each longer reply', 10],
      ['Unsubscribe from three senders', 5],
    ],
  },
  {
    example: 'Apply for the job',
    when: [words('cv|resume|résumé|cover letter|job application|apply for (?:the |a |that )?(?:job|role)')],
    steps: [
      ['Open the job advert and your latest CV', 5],
      ['Mark the five things that the employer wants most', 10],
      ['Write one example of your own for each', 25],
      ['Update the CV to match', 30],
      ['Write a three-paragraph cover letter', 30],
      ['Read it aloud once and send it', 10],
    ],
  },
  {
    example: 'Apply for a school place',
    when: [
      words('school|nursery|preschool|daycare|college'),
      words('apply|application|enrol|enroll|register|place'),
    ],
    steps: [
      ['Look up the closing date for applications', 5],
      ['Shortlist three places and read how they admit', 30],
      ['Find proof of address and the birth certificate', 15],
      ['Fill in the application', 30],
      ['Submit it and put the offer day in the calendar', 5],
    ],
  },
  {
    example: 'Fill in the form',
    when: [words('form|application|questionnaire|apply')],
    steps: [
      ['Open the form and fill in only your name', 5],
      ['Skim the form and list what you need to look up', 5],
      ['Find those numbers and papers', 15],
      ['Answer the easy questions', 15],
      ['Answer the hard questions, roughly first', 20],
      ['Sign the form, keep a copy and send it', 10],
    ],
  },
  {
    example: 'Write a complaint',
    when: [words('complain|complaint|dispute|appeal')],
    steps: [
      ['Write one sentence on what went wrong', 5],
      ['Gather the dates, photos and order number', 10],
      ['Write what happened and what you want done', 15],
      ['Send it and keep a copy', 5],
      ['Add a task to chase it in two weeks', 5],
    ],
  },
  {
    example: 'Prepare the presentation',
    when: [words('presentation|slides|speech')],
    steps: [
      ['Write the one thing that the audience should remember', 5],
      ['List three points that lead to it', 15],
      ['Make one rough slide or card for each point', 40],
      ['Add the figures and pictures', 30],
      ['Say it aloud once against a timer', 20],
    ],
  },
  {
    example: 'Write the report',
    when: [words('report|essay|proposal|article|dissertation'), words('write|writing|finish|draft|do|start')],
    steps: [
      ['Open a document and type the title', 5],
      ['List the headings, with one line under each', 15],
      ['Gather the facts and sources that you need', 20],
      ['Write a rough draft without fixing anything', 60],
      ['Read the draft through and fix it', 25],
      ['Send it off', 5],
    ],
  },
];
