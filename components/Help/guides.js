export const GUIDES = {
  firstBooth: {
    icon: 'camera-outline',
    title: 'Run a booth',
    summary: 'From set-up to the last guest.',
    steps: [
      'Open the event while you have a connection, so its design and music are saved on this device.',
      'Stand the device at eye level, about two metres from the backdrop, and plug it in.',
      'Tap Start Booth. Work down the Ready check, and take a test shot: it isn’t saved or counted.',
      'Start the booth. Guests tap a mode, pose, then print or share.',
      'To pause, reprint or finish, tap the padlock in the corner and enter the PIN.',
    ],
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Work with no signal',
    summary: 'What waits, and how to send it.',
    steps: [
      'Carry on as usual. Photos, prints and nearby transfer need no internet.',
      'Emails wait on this device. A scanned QR code shows “Processing” until the photo uploads.',
      'Back in range, open the app and leave it open. Everything sends by itself.',
      'Check More, then Sync. Keep the app installed until it says that nothing is waiting.',
    ],
  },
  printing: {
    icon: 'print-outline',
    title: 'Set up printing',
    summary: 'Connect, align and refill.',
    steps: [
      'Load 4×6 paper. Strips print two to a sheet, to be cut down the middle.',
      'Put the printer, or the computer that shares it, on the same Wi-Fi as this device.',
      'Open More, then Printer, and choose it from the list or type its address.',
      'Print the alignment sheet and adjust until the cut falls between the strips.',
      'If the paper runs out, refill it. Waiting prints continue by themselves.',
    ],
  },
  dropOff: {
    icon: 'lock-closed-outline',
    title: 'Leave a booth unattended',
    summary: 'Lock it down and watch from afar.',
    isOwnerOnly: true,
    steps: [
      'Edit the event and turn on the drop-off lock. Add opening hours if it should rest overnight.',
      'Plug the device in, and reset the paper counter after loading the printer.',
      'Start the booth, then turn on Guided Access (iPhone, iPad) or screen pinning (Android).',
      'Home shows its battery, paper and signal. We email you if it needs you.',
    ],
  },
  video360: {
    icon: 'sync-outline',
    title: 'Use a 360 booth',
    summary: 'Works with any platform and arm.',
    isOwnerOnly: true,
    steps: [
      'Edit the event, open Capture and turn on 360. Choose its length and a template.',
      'Choose how it starts: after a delay, on a tap, or when the arm begins to turn.',
      'Mount the phone upright, with the camera facing the platform.',
      'Turn on capture only, and open the Sharing station on a second device to keep the line moving.',
    ],
  },
  booking: {
    icon: 'document-text-outline',
    title: 'Win a booking',
    summary: 'From inquiry to scheduled event.',
    isOwnerOnly: true,
    steps: [
      'Publish your portfolio with its contact form on, and share the link.',
      'An inquiry appears on Home. Open it to start a proposal with the details filled in.',
      'Add your items and a deposit, preview it, and send it by email or link.',
      'When the client has accepted and paid any card deposit, the event is created for you.',
    ],
  },
};
