/** Stands for expo-file-system. `files` maps each URI to its base64 content. */
const files = new Map();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return files.has(this.uri);
  }

  write(content) {
    files.set(this.uri, content);
  }

  async base64() {
    return files.get(this.uri);
  }

  delete() {
    if (!files.delete(this.uri)) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  create() {}

  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

const Paths = { document: new Directory('documents'), cache: new Directory('cache') };

module.exports = { Directory, File, Paths, files };
