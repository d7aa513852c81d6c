import {
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_TICKETS,
  type BackupProblem,
} from '@domain/backup';
import {MAX_LENGTH, MAX_WINDOW_DAYS, type Kind} from '@domain/items/item';
import {FREE_TICKETS} from '@domain/items/ticketLimit';
import {MAX_AMOUNT} from '@domain/money/currencies';
import {formatCount} from '@domain/money/formatMoney';

const number = (count: number): string => formatCount(count, 'en-US');

const counted = (count: number, noun: string): string =>
  `${number(count)} ${noun}${count === 1 ? '' : 's'}`;

const listed = (entries: string[]): string =>
  entries.length > 1
    ? `${entries.slice(0, -1).join(', ')} and ${entries.at(-1)}`
    : entries.join('');

const kinds: Record<
  Kind,
  {name: string; blurb: string; noun: string; hint?: string}
> = {
  flight_credit: {
    name: 'Flight credit',
    blurb: 'From a changed trip',
    noun: 'flight credit',
    hint: 'Often 12 months from when you bought the ticket, sometimes 6. Check whether you must book or fly by this date.',
  },
  return_window: {
    name: 'Return window',
    blurb: 'A purchase to return',
    noun: 'return window',
    hint: '30 days is common; electronics can be 14 or 15. Check your receipt.',
  },
  fsa: {
    name: 'FSA balance',
    blurb: 'Spend by plan year end',
    noun: 'FSA balance',
    hint: 'Often December 31. Your plan may give you until March 15, or carry some over. Check with your employer.',
  },
  gift_card: {
    name: 'Gift card',
    blurb: 'Card, voucher or code',
    noun: 'gift card',
    hint: 'US gift cards generally last at least 5 years. Promotional and reward cards can expire sooner.',
  },
  store_credit: {
    name: 'Store credit',
    blurb: 'From a return or promo',
    noun: 'store credit',
    hint: 'Each store sets its own date. Check the receipt or email.',
  },
  other: {name: 'Other', blurb: 'Any money with a date', noun: ''},
};

function backupProblem(problem: BackupProblem): string {
  switch (problem.cause) {
    case 'unreadable':
      return 'The file couldn’t be opened.';
    case 'tooLarge':
      return `The file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup.`;
    case 'tooMany':
      return `The file holds more than ${number(MAX_BACKUP_TICKETS)} tickets.`;
    case 'empty':
      return 'The file is empty.';
    case 'notABackup':
      return 'This isn’t a Goodthru backup.';
    case 'cutOff':
      return 'The file is cut off or damaged. Try exporting it again.';
    case 'tooNew':
      return 'This backup is from a newer version of Goodthru. Update the app to import it.';
    case 'invalidField':
      return `The backup has no valid “${problem.field}”.`;
    case 'invalidTicket':
      return `Ticket ${problem.position} in the file ${problem.field ? `has no valid “${problem.field}”` : 'isn’t valid'}.`;
    case 'repeatedTicket':
      return `Ticket ${problem.position} in the file has the same id as an earlier one.`;
  }
}

export const en = {
  appName: 'Goodthru',
  kinds,

  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    retry: 'Retry',
    undo: 'Undo',
    openSettings: 'Open settings',
    settingsDidNotOpen:
      'Couldn’t open settings. Look for Goodthru in your phone’s Settings app.',
    notSaved:
      'Couldn’t save. Your phone may be out of space. Free some and try again.',
    noMatch: (query: string): string => `Nothing matches “${query}”`,
  },

  countdown: {
    today: 'Today',
    unit: (days: number): string => (days === 1 ? 'day' : 'days'),
  },

  tabs: {
    Ledger: 'Ledger',
    Unclaimed: 'Unclaimed',
    Settings: 'Settings',
    add: 'Add ticket',
  },

  interruption: {
    unreadable: {
      title: 'Couldn’t open your tickets',
      body: 'The phone’s storage didn’t answer. Nothing has been changed.',
    },
    tooNew: {
      title: 'Update Goodthru',
      body: 'Your tickets were saved by a newer version of the app. They are untouched and will open after you update.',
    },
    crashed: {
      title: 'Something went wrong',
      body: 'Your saved tickets and their reminders are safe.',
    },
  },

  onboarding: {
    next: 'Next',
    allow: 'Allow notifications',
    skip: 'Skip',
    step: (step: number, steps: number): string => `Step ${step} of ${steps}`,
    purpose: {
      lead: 'Use it while',
      accent: 'it’s still good.',
      body: 'Flight credits, gift cards, returns and FSA balances in one ledger, most urgent first.',
    },
    privacy: {
      lead: 'It all stays',
      accent: 'on this phone.',
      body: 'There is no cloud copy, so export a backup from Settings before you change phones.',
    },
    reminders: {
      lead: 'Hear about it',
      accent: 'in good time.',
      body: 'Reminders come 30 days, 7 days and 1 day before, and on the last morning.',
    },
    promises: {
      account: 'No account',
      tracking: 'No tracking',
      bank: 'No bank connection',
    },
  },

  ledger: {
    atRisk: 'Money at Risk',
    rescued: (amount: string): string => `Rescued ${amount}`,
    urgency: {week: 'Within 7 days', month: 'Within 30 days', later: 'Later'},
    share: (urgency: string, percent: number): string =>
      `${urgency}: ${percent}%`,
    notConverted: 'Some items not converted',
    search: 'Search',
    closeSearch: 'Close search',
    searchHint: 'Title, merchant or note',
    noMatch: 'No tickets match',
    searchAdvice: 'Try part of a title, merchant or note.',
    emptyTitle: 'Nothing tracked yet',
    emptyBody:
      'Add money that has a deadline. We’ll remind you while you can still use it.',
    rescueAction: 'Rescued',
    deleted: (title: string): string => `Deleted “${title}”`,
    setAsideTitle: (count: number): string =>
      `${counted(count, 'saved record')} couldn’t be read`,
    setAsideBody:
      'What was damaged is set aside untouched, and the rest is here. Check your tickets and settings; importing a backup can fill a gap.',
  },

  chooseKind: {
    title: 'Add a ticket',
    inUse: (count: number): string => `${count} of ${FREE_TICKETS} in use`,
    inUseWithPlus: (count: number): string => `${number(count)} in use`,
    pasteBlurb: 'Finds the amount and the date',
  },

  form: {
    editTitle: 'Edit ticket',
    amount: 'Amount',
    currency: 'Currency',
    expiresOn: 'Expiry date',
    purchaseDate: 'Purchase date',
    windowDays: 'Window (days)',
    title: 'Title',
    merchant: 'Merchant',
    reference: 'Reference code',
    note: 'Note',
    save: 'Save',
    chooseDate: 'Choose a date',
    optional: 'Optional',
    referenceHint: 'Order or card number (optional)',
    fromToday: 'From today',
    spans: {
      days30: '30 days',
      days90: '90 days',
      months6: '6 months',
      years1: '1 year',
      years5: '5 years',
    },
    goodThru: (day: string): string => `Good thru ${day}`,
    returnBy: (day: string): string => `Return by ${day}`,
    goneBy: 'That day has already gone by.',
    setDirectly: 'Know the last day to return it? Set it here.',
    remindersOn: (days: string[]): string =>
      `${days.length === 1 ? 'Reminder' : 'Reminders'} on ${listed(days)}`,
    added: 'Ticket added',
    saved: 'Changes saved',
    gone: 'This ticket has already been rescued.',
    discardTitle: 'Discard your changes?',
    discardBody: 'What you entered hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  problems: {
    amountMissing: 'Enter an amount.',
    notANumber: (example: string): string =>
      `Enter just the number, like ${example}.`,
    tooManyDecimals: (currency: string, decimals: number): string =>
      decimals === 0
        ? `${currency} amounts have no decimals.`
        : `${currency} amounts have at most ${decimals} decimals.`,
    notAboveZero: 'The amount must be more than 0.',
    aboveMaximum: `The amount can be at most ${number(MAX_AMOUNT)}.`,
    moreThanHeld: (amount: string): string =>
      `That’s more than the ${amount} on this ticket.`,
    unknownCurrency: 'Choose a currency from the list.',
    dateMissing: 'Choose the expiry date.',
    dateBehind: 'The expiry date must be today or later.',
    purchaseMissing: 'Choose the purchase date, or set the expiry date below.',
    purchaseAhead: 'The purchase date must be today or earlier.',
    windowOutOfRange: `Enter a whole number of days from 1 to ${MAX_WINDOW_DAYS}.`,
    titleMissing: 'Enter a title.',
    tooLong: (limit: number): string =>
      `Use at most ${number(limit)} characters.`,
  },

  currencies: {search: 'Search currencies'},

  paste: {
    title: 'Paste email',
    text: 'Email text',
    textHint:
      'Copy an email about a credit, gift card or return, and paste it here.',
    paste: 'Paste',
    extract: 'Extract',
    found: 'Found in this email. Tap to change.',
    saveAsNote: 'Save text as note',
    noteCut: `Only the first ${number(MAX_LENGTH.note)} characters fit in the note.`,
    staysHere: 'This text never leaves your phone',
    accept: 'Use these details',
    nothingFound: "Couldn't find an amount or date — enter them below",
    noText: 'Paste the text of an email first.',
    clipboardEmpty:
      'Nothing to paste. Copy the email first, or press and hold in the box to paste.',
    tooLong: (limit: number): string =>
      `That text is over ${number(limit)} characters. Paste just the part about the money.`,
    noAmount: 'Choose amount',
    noDate: 'Choose date',
    noMerchant: 'Add merchant',
    notAhead:
      'That date is not ahead of today, so the form will ask you for one.',
    countedFromToday:
      'The email gives no start date, so this is counted from today.',
    readsTwoWays: 'That date can be read two ways. Tap it to see both.',
    inThisEmail: 'In this email',
    otherDate: 'Choose another date',
  },

  detail: {
    edit: 'Edit',
    goodThru: 'Good thru',
    returnBy: 'Return by',
    kind: 'Kind',
    window: 'Window',
    showReference: 'Show reference code',
    hideReference: 'Hide reference code',
    copyReference: 'Copy reference code',
    copied: 'Reference code copied',
    showNote: 'Show note',
    hideNote: 'Hide note',
    foldedNote: 'A long note, folded for privacy',
    markRescued: 'Mark Rescued',
    deleteTitle: 'Delete this ticket?',
    deleteBody: 'Its reminders go with it.',
  },

  reminders: {
    title: 'Reminders',
    channelName: 'Ticket reminders',
    offsets: {
      d30: '30 days before',
      d7: '7 days before',
      d1: '1 day before',
      d0: 'On the day',
    },
    headline(amount: string, kind: Kind, days: number): string {
      const when = ['today', 'tomorrow'][days] ?? `in ${days} days`;
      return [amount, kinds[kind].noun, 'expires', when]
        .filter(Boolean)
        .join(' ');
    },
    notice: {
      title: 'Open Goodthru to keep reminders coming',
      body: 'One quick visit sets up the next ones.',
    },
    none: {
      noPermission: 'Reminders are off, because notifications aren’t allowed.',
      switchedOff: 'Reminders are off in Settings.',
      noneAhead: 'No reminders are left before this date.',
    },
    refused:
      'The phone didn’t accept every reminder. Goodthru tries again each time you open it.',
    waiting:
      'Your phone holds only so many reminders at once. Later ones are set as you open Goodthru, and it will ask you to in time.',
    offTitle: 'Reminders are off',
    offPrompt: 'Allow notifications to be warned while there’s still time.',
    offSettings:
      'Turn on notifications for Goodthru in system settings to be warned in time.',
    pausingTitle: 'Keep reminders working',
    pausingBody:
      'Android stops the reminders of apps left unopened for a few months. For far-off dates, turn off “Pause app activity if unused” for Goodthru.',
  },

  rescue: {
    title: 'How much did you use?',
    amountUsed: 'Amount used',
    of: (amount: string): string => `of ${amount}`,
    restStillGood: (amount: string, day: string): string =>
      `The other ${amount} may still be good thru ${day}.`,
    confirm: 'Confirm',
    confirmAndKeep: (amount: string): string => `Confirm and keep ${amount}`,
    confirmAndClose: 'Confirm and close',
    outdated: 'That ticket changed meanwhile, so nothing was done.',
    praise: 'Nicely done.',
    soFar: (amount: string): string => `${amount} rescued so far`,
    rescued: 'Rescued',
    share: 'Share',
    shareFailed: 'Couldn’t share the card. Try again.',
    undo: 'Undo rescue',
    undone: 'Rescue undone',
    undoTitle: 'Undo this rescue?',
    undoReopens: (amount: string): string =>
      `The ticket will be in your Ledger with ${amount} on it.`,
    undoRemoves:
      'Its date has gone by, so it will leave the Rescued total and won’t return to your Ledger.',
    putToUse: 'Money put to good use',
    listHint: 'Open one to share it again or undo it.',
    emptyTitle: 'No rescues yet',
    emptyBody: 'When you use a ticket, mark it Rescued and it will count here.',
  },

  plus: {
    name: 'Plus',
    tagline: 'Room for every ticket',
    limit:
      'The free version tracks three active tickets at a time. Rescue one to free its place, or unlock Plus.',
    unlimited: {
      title: 'Unlimited tickets',
      body: 'Each with its own reminders',
    },
    payOnce: {title: 'Pay once', body: 'No subscription'},
    stillPrivate: {
      title: 'Just as private',
      body: 'No account, no tracking, no bank link',
    },
    oneTime: 'one time',
    unlock: 'Unlock',
    restorePurchase: 'Restore purchase',
    restore: 'Restore',
    waiting: 'Waiting for the store',
    noPrice: 'Couldn’t get the price from the store.',
    noStore: 'Purchases are unavailable in this version of Goodthru.',
    get: 'Get Plus',
    owned: 'Goodthru Plus',
    freeInUse: (count: number): string =>
      `${count} of ${FREE_TICKETS} free tickets in use`,
    plusInUse: (count: number): string =>
      `Unlocked · ${counted(count, 'ticket')} in use`,
    outcomes: {
      purchased: 'Plus is unlocked. Thank you!',
      alreadyOwned: 'You already own Plus. It’s unlocked again.',
      restored: 'Plus is restored.',
      pending:
        'Your purchase is waiting for approval. Plus unlocks by itself once it’s approved.',
      cancelled: 'Cancelled. Nothing has changed.',
      unavailable: 'The store is unavailable right now. Try again later.',
      failed: 'The store couldn’t finish that. Nothing has changed; try again.',
      nothingToRestore:
        'Nothing to restore: this store account hasn’t bought Plus.',
    },
  },

  unclaimed: {
    subtitle: 'Money a state may hold for you',
    warningTitle: 'Searching and claiming are free',
    warningBody:
      'Use the official programs below. Be careful with anyone who asks for a fee or a percentage.',
    state: 'State',
    chooseState: 'Choose your state',
    searchStates: 'Search states',
    open: 'Open official site',
    elsewhere: 'Lived or worked elsewhere? Check there too.',
    all: 'Official programs',
    offline: 'No connection',
  },

  site: {
    openInBrowser: 'Open in browser',
    loading: 'Loading the page',
    failedTitle: 'This page didn’t load',
    failedBody: 'Try again, or open it in your browser.',
    blocked: 'That link isn’t a secure web page, so it wasn’t opened.',
    noBrowser: 'Couldn’t open your browser.',
  },

  settings: {
    subtitle: 'Everything stays on this phone',
    homeCurrency: 'Home currency',
    ratesAsOf: (day: string): string => `Approximate, at rates of ${day}`,
    notSet: 'Not set',
    reminderTime: 'Reminder time',
    yourData: 'Your data',
    diagnostics: 'Diagnostics',
    about: 'About',
    version: 'Version',
    licences: 'Licences',
    licencesIntro: 'Goodthru is built with these open works.',
    licenceText: (name: string): string => `The ${name} licence`,
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllBody:
      'This removes every ticket, rescue, reminder and setting from this phone, and can’t be undone. A Plus purchase stays with your store account.',
    deleteWord: 'DELETE',
    typeToDelete: 'Type DELETE to confirm',
    deleteEverything: 'Delete everything',
    notDeleted: 'Couldn’t delete your data. Nothing has changed; try again.',
  },

  backup: {
    export: 'Export a backup',
    neverExported: 'No cloud copy. Not exported yet.',
    lastExported: (day: string): string =>
      `No cloud copy. Last exported ${day}.`,
    exportBody:
      'The file holds your tickets with their notes and reference codes, and anyone who has it can read them. Keep it somewhere private.',
    exportNow: 'Export',
    exportOutcomes: {
      shared: 'Backup exported',
      failed: 'Couldn’t export the backup. Try again.',
      tooMany: `A backup holds at most ${number(MAX_BACKUP_TICKETS)} tickets.`,
    },
    import: 'Import',
    importTitle: 'Import a backup',
    reading: 'Reading the file',
    importing: 'Importing',
    madeOn: (day: string): string =>
      `This backup was made on ${day}. Importing it will:`,
    steps: {
      active: (count: number): string =>
        `Add ${counted(count, 'active ticket')}`,
      rescued: (count: number): string => `Add ${counted(count, 'rescue')}`,
      updated: (count: number): string =>
        `Update ${counted(count, 'ticket')} with a newer edit`,
      undone: (count: number): string =>
        `Give ${counted(count, 'used amount')} back to ${count === 1 ? 'its ticket' : 'their tickets'}`,
    },
    settingsStep: 'Use its home currency, state and reminder settings',
    nothingNew: 'There is nothing new in this backup.',
    needsPlus: 'That makes more than three active tickets, which takes Plus.',
    imported: 'Backup imported',
    stopped:
      'The import stopped partway; your phone may be out of space. Import again to finish it.',
    refused: (problem: BackupProblem): string =>
      `${backupProblem(problem)} Nothing was changed.`,
  },

  privacy: {
    title: 'Privacy',
    stored: {
      title: 'What is stored',
      body: 'Your tickets with their notes and reference codes, your reminders and settings, and a random install id. A pasted email is kept only if you save it as a note.',
    },
    where: {
      title: 'Where it is',
      body: 'In Goodthru’s own storage on this phone, left out of iCloud and Google backups. There is no account and no server. Android’s direct phone-to-phone transfer can carry it over; otherwise a new phone needs a backup file.',
    },
    leaves: {
      title: 'What leaves, only by your hand',
      body: 'A rescued card you share shows the kind, amount and merchant. A backup you export holds your tickets in full. A code you copy goes to the clipboard. An official site you open sees your visit, and your app store handles a Plus purchase.',
    },
    reminders: {
      title: 'What reminders show',
      body: 'The amount, kind, title and merchant, which may appear on your lock screen. Never the note or the reference code.',
    },
    diagnostics: {
      title: 'Diagnostics',
      body: 'This version sends none. A diagnostic can only ever be an event’s name with the random install id, and you can turn them off in Settings.',
    },
    deleting: {
      title: 'Deleting it',
      body: 'Delete all data in Settings removes everything from this phone. Backups you exported stay wherever you put them.',
    },
  },
};
