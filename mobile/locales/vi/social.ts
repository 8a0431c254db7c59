export const social = {
  button: 'Tiếp tục với %{provider}',
  failed: 'Không đăng nhập được bằng %{provider}. Hãy thử lại hoặc dùng liên kết qua email.',
};
