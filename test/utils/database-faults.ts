/** Makes the next SQL statement that contains `fragment` fail. */
export function failNextStatement({ services: { connection } }, fragment) {
  const { query } = connection;
  connection.query = (statement, parameters) => {
    if (!statement.includes(fragment)) {
      return query(statement, parameters);
    }
    connection.query = query;
    return Promise.reject(new Error('disk I/O error'));
  };
}
