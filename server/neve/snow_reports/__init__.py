"""Daily snow measurements that staff publish."""
