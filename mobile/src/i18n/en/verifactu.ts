export const verifactu = {
  badge: 'AEAT: {{status}}',
  history: {
    title: 'VERI*FACTU records',
    kinds: {registration: 'Registration', amendment: 'Amendment', cancellation: 'Cancellation'},
    receiptCode: 'CSV {{receiptCode}}',
    response: 'AEAT code {{responseCode}}: {{responseMessage}}',
    noActionNeeded: 'You do not need to do anything.',
    correct: 'Correct',
  },
  warnings: {
    rejected_one: 'AEAT rejected the record of {{count}} invoice.',
    rejected_other: 'AEAT rejected the records of {{count}} invoices.',
    brokenLink:
      'This device’s last two VERI*FACTU records do not link up. You can keep invoicing; tell an administrator.',
    viewCertificate: 'View certificate',
    clockSetBack: 'This device’s clock is earlier than its last invoice. Check the date and time.',
  },
  correction: {
    title: 'Correct record',
    customer: 'Customer',
    openCustomer: 'View customer',
    pending: 'The record is on its way to AEAT. It is sent automatically whenever there is a connection.',
    nothingToCorrect: 'There is nothing to correct in this invoice’s record.',
    adminOnly: 'Only an administrator can do this.',
    authorOnly: 'Only the seller who issued the invoice, or an administrator, can do this.',
  },
  problems: {
    recipientUnidentified: {
      title: 'AEAT does not recognise the customer',
      message:
        'The tax ID or the name does not match AEAT’s census. Check both with the customer, and correct the customer’s details too, so that it does not happen again.',
    },
    recipientNotInCensus: {
      title: 'The customer is not in AEAT’s census',
      message: 'The invoice is registered. Amend the record once the customer appears in the census.',
    },
    wrongAmounts: {
      title: 'AEAT does not accept the tax or the totals',
      message:
        'A tax rate, a surcharge or a total is not valid for this invoice. Check the products’ tax rates before you invoice again.',
    },
    wrongDate: {
      title: 'AEAT does not accept the invoice’s date',
      message: 'The device’s clock was probably wrong. Set its date and time before you invoice again.',
    },
    producerUnidentified: {
      title: 'AEAT does not recognise the software’s producer',
      message:
        'The invoice is fine. Ask whoever runs your Trajín server to check the producer’s details, and then amend the record.',
    },
    duplicateNumber: {
      title: 'AEAT already has another invoice with this number',
      message:
        'A copied tablet or another program used the same number. This invoice must be cancelled and issued again; the other one is not affected.',
    },
    recordData: {
      title: 'The record has a technical error',
      message: 'The invoice is fine, and the customer needs no new copy. AEAT only needs a new record.',
    },
    testInvoice: {
      title: 'Test invoice: it was not sent to AEAT',
      message:
        'It was issued while the server was in test mode, so it has no tax validity. You do not need to do anything.',
    },
    cancellationRejected: {
      title: 'AEAT did not accept the cancellation as sent',
      message: 'The invoice stays cancelled in Trajín. AEAT needs a new cancellation record.',
    },
    other: {
      title: 'AEAT found an error in the record',
      message: 'Its answer is in the list below. If you are unsure which remedy fits, ask your accountant.',
    },
  },
  remedies: {
    amend: {
      title: 'Amend the record',
      message: 'Choose this if the invoice is right. AEAT gets a new record, and the invoice does not change.',
      action: 'Amend',
    },
    rectify: {
      title: 'Issue a rectifying invoice',
      message:
        'Choose this if the invoice shows a wrong customer, tax ID, tax or amount. Correct the customer’s details first, and issue the corrected invoice afterwards.',
      action: 'Rectify',
    },
    cancel: {
      title: 'Cancel the invoice',
      message:
        'Choose this if the invoice should not exist. It is kept, marked as cancelled, and its number is not used again.',
      action: 'Cancel invoice',
    },
    repeatCancellation: {
      title: 'Send the cancellation again',
      message: 'AEAT gets a new cancellation record that takes its answer into account.',
      action: 'Send again',
    },
  },
  amendment: {
    taxId: 'Tax ID',
    name: 'Name in AEAT’s census',
    nameHint: 'The registered company name, or a person’s full name with both surnames.',
    outsideCensus: 'The customer is not in the census',
    outsideCensusHint: 'Only if you have checked that the tax ID and the name are right.',
    submit: 'Send to AEAT',
  },
  settings: {
    title: 'VERI*FACTU',
    issuer: 'Issuer',
    testEnvironment: 'Test mode: records go to AEAT’s test service, and invoices have no tax validity.',
    invoicesToCorrect: 'Invoices to correct',
    legal: 'Legal information',
    offTitle: 'VERI*FACTU is off',
    offMessage: 'This company issues invoices without records or a tax QR code, so no producer’s declaration applies.',
  },
  submission: {
    title: 'Submission to AEAT',
    upToDate: 'Up to date',
    waiting: 'In progress',
    blocked: 'Needs attention',
    allReceived: 'No synced record is waiting for AEAT.',
    pendingCount: 'Records not yet received by AEAT',
    nextAttempt: 'Next attempt',
    response: 'AEAT’s answer: {{message}}',
    retry: 'Try now',
    unavailable: 'The certificate and the submission status cannot be shown',
  },
  waitReasons: {
    queued: 'The records go out with the next submission. AEAT sets a short wait between submissions.',
    serviceUnavailable: 'AEAT is not responding. Trajín keeps trying, and you can keep invoicing.',
    certificateMissing: 'Records cannot be sent until you upload the company’s digital certificate.',
    certificateExpired: 'Records cannot be sent because the certificate has expired. Upload a new one.',
    certificateRefused: 'AEAT does not accept the certificate. It may be revoked or not qualified. Upload another one.',
    requestRefused:
      'AEAT refused the whole submission. Check the company’s name and tax ID, and that the certificate’s holder can act for the company.',
    recordRefused: 'AEAT cannot read a record. The others are still sent. Tell whoever runs your Trajín server.',
    producerMissing:
      'Whoever runs your Trajín server has not set the producer’s details. No record is sent until then.',
    environmentMismatch:
      'Real invoices are waiting, but the server is in test mode. Tell whoever runs your Trajín server.',
  },
  certificate: {
    title: 'Digital certificate',
    states: {valid: 'Valid', expiringSoon: 'Expires soon', expired: 'Expired', missing: 'Not uploaded'},
    warnings: {
      expiringSoon:
        'The certificate expires within 30 days. Renew it and upload the new file, or records will stop reaching AEAT.',
      expired: 'The certificate has expired. Renew it and upload the new file.',
    },
    explanation:
      'AEAT identifies you by the certificate of the company, its owner or its representative. Upload it as a .p12 or .pfx file that includes the private key. It is stored encrypted on the server, and no one can download it.',
    holder: 'Holder',
    authority: 'Issued by',
    expiry: 'Expires',
    upload: 'Upload certificate',
    replace: 'Replace',
    file: 'File',
    password: 'Certificate password',
    passwordHint: 'The one that was chosen when the file was exported. It is not stored.',
    saved: 'Certificate saved.',
    removeTitle: 'Remove the certificate?',
    removeMessage: 'No record will reach AEAT until you upload another one.',
    removeConfirm: 'Remove certificate',
  },
  declaration: {
    title: 'Declaración responsable',
    summary: 'The producer’s statement of compliance',
    languageNote: 'This is a legal statement to the Spanish tax agency, so it is shown in Spanish.',
    missingTitle: 'There is no declaration yet',
  },
  accounting: {
    title: 'Accounting',
    bookTitle: 'Book of issued invoices',
    bookMessage:
      'An Excel file for your accountant, with the period’s invoices and their totals by tax rate. It holds what every device has synced.',
    bookAction: 'Export book',
    bookSaved: 'Saved as {{fileName}}.',
    bookFileName: 'issued-invoices',
  },
  integrity: {
    title: 'Chains and numbering',
    message:
      'Checks, for all dates, that no VERI*FACTU record was changed or lost and that no series skips or repeats a number.',
    action: 'Verify now',
    noBreaks: 'No break found in any chain or series.',
    noDocuments: 'There are no documents to verify yet.',
    breaksFound_one: '{{count, quantity}} break found',
    breaksFound_other: '{{count, quantity}} breaks found',
    breaksAdvice:
      'Sync every device, retry its failed changes and verify again. If a break remains, tell your accountant.',
    chains: 'Record chains',
    series: 'Numbering series',
    intact: 'Intact',
    breakCount_one: '{{count, quantity}} break',
    breakCount_other: '{{count, quantity}} breaks',
    recordCount_one: '{{count, quantity}} record',
    recordCount_other: '{{count, quantity}} records',
    documentCount_one: '{{count, quantity}} document',
    documentCount_other: '{{count, quantity}} documents',
    breaks: {
      alteredRecord: 'The record does not match its hash or its invoice',
      brokenLink: 'The record does not link to the previous one',
      forkedChain: 'A copied device created another record in the same position',
      missingRecord: 'At least one record before this one is missing',
      numberGap: 'At least one number before this one is missing',
      duplicateNumber: 'This number is repeated',
    },
  },
  errors: {
    certificatePassword: 'The password is wrong.',
    certificateUnreadable: 'This file cannot be used. Choose a certificate in .p12 or .pfx format.',
    certificateWithoutKey: 'This file has no private key. Export the certificate again and include the key.',
    certificateExpired: 'This certificate has expired. Renew it and upload the new file.',
    periodTooLarge:
      'The book would have more than {{limit, quantity}} rows, too many for a spreadsheet. Export it in shorter periods.',
    differentIssuer: '{{number}} was issued under tax ID {{taxId}}, and cannot be rectified or replaced under another.',
    differentEnvironment:
      '{{number}} cannot be rectified or replaced here: test invoices and real ones are kept apart.',
    invoiceNotCancellable: '{{number}} cannot be cancelled: it is already cancelled, rectified or replaced.',
    remedyUnavailable: 'This correction no longer applies to the invoice’s record.',
    inconsistentLineTaxes: 'The tax rate of {{description}} does not fit its surcharge or exemption.',
    wrongDeviceDate: 'This device’s date is wrong. Set it before you invoice.',
    issuerTaxIdChecksum: 'The check character of your company’s tax ID is wrong. An administrator must correct it.',
    recipientIsIssuer: 'The customer’s tax ID is your own company’s. Correct it before you invoice.',
  },
};
