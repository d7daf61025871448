import type {SearchKind} from '@keychime/protocol';

/** Node cannot read the hidden attribute of Windows, so its usual hidden names are listed. */
const SYSTEM_NAME_PATTERN =
  /^(~\$.*|\$RECYCLE\.BIN|AppData|desktop\.ini|ntuser\..*|System Volume Information|Thumbs\.db|node_modules)$/i;
/** Maildir++ stores each mailbox, such as Sent, in a directory whose name starts with a dot. */
const MAILDIR_MAILBOX_PATTERN = /(^|\/)\.[^/]+(?=\/(cur|new)(\/|$))/;

/** `relativePath` starts below the source directory and has forward slashes. */
export function isHiddenPath(
  kind: SearchKind,
  relativePath: string,
  isDirectory: boolean,
): boolean {
  const entryPath = kind === 'mail' && isDirectory ? `${relativePath}/cur` : relativePath;
  const checkedPath = kind === 'mail' ? entryPath.replace(MAILDIR_MAILBOX_PATTERN, '') : entryPath;
  return checkedPath
    .split('/')
    .some(name => name.startsWith('.') || SYSTEM_NAME_PATTERN.test(name));
}
