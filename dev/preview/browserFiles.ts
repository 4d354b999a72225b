import type {FileContent, PlatformServices} from '../../mobile/src/platform/types.ts';
import type {FakeDeviceState} from '../fakes/platform/deviceState.ts';

type FileServices = Pick<PlatformServices, 'files' | 'share'>;

async function chooseFile(): Promise<FileContent | null> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const reader = new FileReader();
  await new Promise(resolve => {
    reader.onload = resolve;
    reader.readAsDataURL(file);
  });
  return {fileName: file.name, mimeType: file.type, base64: String(reader.result).split(',')[1]};
}

function downloadFile({fileName, mimeType, base64}: FileContent): void {
  Object.assign(document.createElement('a'), {href: `data:${mimeType};base64,${base64}`, download: fileName}).click();
}

/** Adds the browser's file chooser to the fakes, and downloads what they save or share. */
export function addBrowserFiles({files, share}: FileServices, state: FakeDeviceState): FileServices {
  return {
    files: {
      ...files,
      async pickFile(options) {
        state.pickedFile ??= await chooseFile();
        return files.pickFile(options).finally(() => {
          state.pickedFile = null;
        });
      },
      saveFile(file) {
        downloadFile(file as FileContent);
        return files.saveFile(file);
      },
    },
    share: {
      shareFile(file) {
        if (state.canShare) {
          downloadFile(file as FileContent);
        }
        return share.shareFile(file);
      },
    },
  };
}
