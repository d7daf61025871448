import {BUILT_IN_ACTION_NAMES, DEFAULT_PORT} from './configSchema';

/** The file that a first run writes. Unedited, it configures no source. */
export const STARTER_CONFIG = `## Keychime desktop companion. Restart it after a change.
## To use an example line, remove the "# " in front of it.
version: 1

## The name that your phones show. The default is this computer's host name.
# name: Study computer

## The folders that your phones may search. Paths are absolute or start with ~/.
sources:
  ## Maildir, Thunderbird mbox, .eml and Apple Mail .emlx
  mail:
    # - ~/Mail
  ## Exported WhatsApp chats (.txt) and Telegram chats (result.json)
  messages:
    # - ~/Documents/Chats
  ## Markdown and text
  notes:
    # - ~/Notes
  ## File names, and the content of text files
  files:
    # - ~/Documents
  ## vCard (.vcf)
  contacts:
    # - ~/Contacts

## "${BUILT_IN_ACTION_NAMES.clipboard}" and "${BUILT_IN_ACTION_NAMES.note}" are built in. The note is Keychime.md in
## your first notes folder, or in your home folder, unless you name another.
# notePath: ~/Notes/Inbox.md

## Your own actions. A command runs without a shell and gets the text on standard input.
actions:
  # - name: Add to shopping list
  #   notePath: ~/Notes/Shopping.md
  # - name: Print
  #   command: [lp, -t, Keychime]

network:
  # host: 0.0.0.0
  # port: ${DEFAULT_PORT}
  ## Lets phones find this computer by mDNS after its address changes.
  # advertise: true

## The Keychime server, for use away from home and for instant pass alerts.
# backendUrl: https://keychime.example.com
`;
