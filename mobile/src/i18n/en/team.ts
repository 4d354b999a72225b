export const team = {
  title: 'Team',
  users: {
    heading: 'People',
    currentUser: '{{name}} (you)',
    email: 'Email',
    role: 'Role',
    roleHints: {
      admin: 'Also manages products, prices, routes, the team and settings.',
      seller: 'Sells, collects payments and looks after customers.',
    },
    van: 'Van',
    noVan: 'No van',
    noVanHint: 'Sells from the central warehouse.',
    active: 'Can use Trajín',
    activeHint:
      'When off, this person is signed out everywhere. To recover unsynced sales, sign in on their device as an administrator.',
    deactivated: 'Deactivated',
  },
  invitations: {
    heading: 'Pending invitations',
    invite: 'Invite',
    dialogTitle: 'Invite a person',
    send: 'Send',
    sent: 'Invitation sent to {{email}}',
    expiry: 'Expires {{time}}',
    withdraw: 'Withdraw',
    withdrawLabel: 'Withdraw the invitation to {{email}}',
    withdrawTitle: 'Withdraw the invitation?',
    withdrawMessage: '{{email}} will no longer be able to join your company.',
  },
  vans: {
    heading: 'Vans',
    add: 'Add van',
    rename: 'Rename van',
    name: 'Name',
    nameHint: 'For example, its number plate or its area.',
    unassigned: 'Not assigned',
  },
  installations: {
    title: 'Devices',
    link: 'Tablets and phones',
    linkHint: 'See their last sync or revoke a lost one',
    introduction: 'Each device invoices in its own series. Revoke a device that is lost or no longer in use.',
    rowTitle: '{{subSeries}} · {{userName}}',
    lastSync: 'Last sync: {{time}}',
    neverSynced: 'Never synced',
    thisDevice: 'This device',
    revoked: 'Revoked',
    revoke: 'Revoke',
    revokeLabel: 'Revoke {{subSeries}}',
    revokeTitle: 'Revoke device {{subSeries}}?',
    revokeMessage:
      'It is signed out as soon as it connects, and series {{subSeries}} ends for good. The data on it is not erased. If it turns up, sign in on it to send its unsynced sales.',
  },
  alerts: {
    title: 'Alerts',
    detailTitle: 'Alert',
    status: 'Status',
    statuses: {open: 'To review', resolved: 'Resolved'},
    badges: {open: 'To review', resolved: 'Resolved'},
    empty: {open: 'Nothing to review', resolved: 'No resolved alerts'},
    emptyHint: 'When something does not add up after a sync, such as negative stock, it appears here.',
    adviceHeading: 'What to do',
    resolve: 'Mark as resolved',
    resolvedMessage: 'Alert resolved',
    links: {
      ProductDetail: 'Open product',
      CustomerDetail: 'Open customer',
      DocumentDetail: 'Open document',
      SettlementDetail: 'Open settlement',
      Installations: 'Open devices',
      VerifactuSettings: 'Open VERI*FACTU',
    },
    kinds: {
      negativeStock: {
        title: 'Negative stock',
        summary: '{{productName}} stands at {{qty, quantity}} in {{warehouseName}}.',
        advice: 'More went out than was recorded. Record the missing load, or count the product and adjust its stock.',
      },
      negativeCredit: {
        title: 'Credit used twice',
        summary: 'The credit of {{customerName}} stands at {{amount, amount}}.',
        advice:
          'Two devices used or refunded the same credit. Reverse one of the two entries, or collect the difference.',
      },
      duplicateConversion: {
        title: 'Document converted twice',
        summary: 'More of {{number}} was delivered, invoiced or rectified than it holds.',
        advice:
          'Two devices worked on it before they synced, and both results were kept. Rectify the extra invoice or record a return.',
      },
      duplicateNumber: {
        title: 'Repeated number',
        summary: 'Two documents have the number {{number}}.',
        advice:
          'A copied device repeated a number, and both documents were kept. If they are invoices, ask your accountant which one to rectify.',
      },
      duplicateSettlement: {
        title: 'Payments settled twice',
        summary: 'The settlement of {{userName}} on {{date, date}} repeats payments of another one.',
        advice:
          'The day was closed on two devices before they synced, and both settlements were kept. Customer balances are right. Check the cash against Payments, and the van’s stock if it was counted or unloaded twice.',
      },
      duplicateCustomerCode: {
        title: 'Repeated customer code',
        summary: '{{customerName}} shares the code {{code}} with another customer.',
        advice: 'Change one of the two codes. If they are the same customer, delete the one with no documents.',
      },
      duplicateSku: {
        title: 'Repeated SKU or barcode',
        summary: '{{productName}} shares the code {{sku}} with another product.',
        advice:
          'Change one of the two codes. If they are the same product, move the stock to one and delete the other.',
      },
      recoveredData: {
        title: 'Data recovered',
        summary: 'The device with series {{subSeries}} supplied data that the server had lost.',
        advice:
          'The server was restored from a backup. Review the documents and payments since that backup, and repeat any import or team change.',
      },
      clonedInstallation: {
        title: 'Copied device',
        summary: 'Two devices have used series {{subSeries}}.',
        advice:
          'One was probably restored from a backup. Its documents were kept and it gets a new series. Revoke any device that you do not recognise.',
      },
      quarantinedItem: {
        title: 'Entry held for review',
        summary: '{{entityName}}: it did not pass the server’s checks.',
        advice:
          'It is stored, but only its own device counts it in balances and stock. A held invoice is not in the invoice book and is not sent to AEAT.',
      },
      brokenChain: {
        title: 'Broken VERI*FACTU chain',
        summary: 'The record of {{number}} does not link to the one before it.',
        advice:
          'The device’s data may have been restored or altered. Run the integrity check in Accounting and tell your accountant.',
      },
      aeatSubmissionBlocked: {
        title: 'Invoices are not reaching AEAT',
        summary: 'Submission has stopped. The records are safe and wait in the queue.',
        advice: 'Open VERI*FACTU to see the cause, which is usually a missing or expired certificate.',
      },
      erpTotalMismatch: {
        title: 'Different total in the ERP',
        summary: '{{number}} totals {{grossTotal, amount}} here and {{erpGrossTotal, amount}} in the ERP.',
        advice:
          'The document that the customer received is the valid one. Check its taxes and rounding in the ERP and correct it there.',
      },
    },
  },
  quarantine: {
    remedies: {
      sendDependency:
        'It waits for an earlier change that failed. Open Sync on its device and retry that change; this one follows it.',
      restorePermission:
        'Its author no longer has permission for it. Restore their role in Team, or the ERP setting that allowed it, and have them press Retry in Sync. You can then withdraw the permission again.',
      contactOperator:
        'Do not enter it again or uninstall the app from its device. Send the technical details below to whoever runs your Trajín server, and press Retry in Sync on that device once they have fixed the cause. If it is an invoice, tell your tax adviser too.',
    },
    heading: 'What the device sent',
    acceptedSince: 'The device sent it again and the server accepted it.',
    type: 'Type',
    number: 'Number',
    customer: 'Customer',
    user: 'Author',
    device: 'Device',
    receivedAt: 'Received',
    amount: 'Amount',
    showPayload: 'Show technical details',
  },
  errors: {
    alreadyMember: 'This person is already in your team.',
    lastAdmin: 'The company needs an administrator. Make someone else one before you step down.',
    mailNotSent: 'The email could not be sent. Check the address and try again.',
  },
};
