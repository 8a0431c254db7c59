@rem npm scripts say "exec" so that a signal to npm reaches the server. Windows lacks that word.
@%*
